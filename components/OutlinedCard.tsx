import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PressTarget } from './PressTarget';
import { radius, spacing, STATUS_FILL_ALPHA, withAlpha } from './theme';

const CARD_PADDING = 14;

type OutlinedCardProps = PropsWithChildren<{
  /** A `#RRGGBB` colour, drawn 2 points wide in place of the neutral border. */
  borderColor?: string;
  /** Fills the card with a tint of `borderColor`. */
  isTinted?: boolean;
  onPress?: () => void;

  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}>;

export function OutlinedCard({
  borderColor,
  isTinted,
  onPress,

  'aria-label': ariaLabel,
  style,
  ...viewProps
}: OutlinedCardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    !!borderColor && [
      styles.emphasized,
      { borderColor },
      isTinted && { backgroundColor: withAlpha(borderColor, STATUS_FILL_ALPHA) },
    ],
    style,
  ];

  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <PressTarget
      {...viewProps}
      aria-label={ariaLabel}

      onPress={() => onPress()}
      style={cardStyle}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    // One extra point keeps the content aligned with that of a card with the wider border.
    padding: CARD_PADDING + 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emphasized: { padding: CARD_PADDING, borderWidth: 2 },
}));
