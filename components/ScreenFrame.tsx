import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredContentStyle, useColors, type ColorToken } from './theme';

type ScreenFrameProps = PropsWithChildren<{
  header?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  background?: ColorToken;
  /** Lifts the body's maximum width, for content such as the camera image. */
  isFullWidth?: boolean;
}>;

export function ScreenFrame({
  header,
  banner,
  footer,
  background = 'background',
  isFullWidth = false,
  children,
}: ScreenFrameProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors[background],
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      {header}
      {banner}
      <View style={[styles.fill, !isFullWidth && centeredContentStyle]}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  statusBar: { backgroundColor: colors.brand },
}));
