import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from './theme';

/** Passes every prop on, because Android's scroll view adds its own `style` and `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const colors = useColors();
  return (
    <RefreshControl
      {...props}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
