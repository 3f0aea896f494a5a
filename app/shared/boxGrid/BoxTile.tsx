import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { radius, STATUS_FILL_ALPHA, withAlpha } from '@/components/theme';
import { splitBoxCode } from '@/domain/layout/boxCodes';

import { formatTileName, type Tile } from './describeTile';

const MAX_UNSPLIT_CODE_LENGTH = 5;

type Props = { tile: Tile; onPress(boxId: string): void; onLongPress?(boxId: string): void };

export function BoxTile({ tile, onPress, onLongPress }: Props) {
  const styles = useStyles();
  const { boxId, code, label, color, icon, isSelected } = tile;
  const restingTextColor = color ? 'text' : 'textSecondary';
  const textColor = isSelected ? 'onBrand' : restingTextColor;
  const statusStyle = color
    ? { borderColor: color, backgroundColor: withAlpha(color, STATUS_FILL_ALPHA) }
    : styles.empty;

  return (
    <PressTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={formatTileName(tile)}
      aria-checked={isSelected}
      disabled={tile.isDisabled}
      onPress={() => onPress(boxId)}
      onLongPress={onLongPress && (() => onLongPress(boxId))}
      style={[styles.tile, statusStyle, isSelected && styles.selected]}
    >
      {code.length <= MAX_UNSPLIT_CODE_LENGTH ? (
        <AppText weight="bold" color={textColor} numberOfLines={1}>
          {code}
        </AppText>
      ) : (
        // Only the prefix is shortened, since the number is what tells the tiles apart.
        <View style={styles.line}>
          <AppText weight="bold" color={textColor} numberOfLines={1} style={styles.shrinking}>
            {splitBoxCode(code).prefix}
          </AppText>
          <AppText weight="bold" color={textColor} style={styles.digits}>
            {`-${splitBoxCode(code).digits}`}
          </AppText>
        </View>
      )}
      <AppText variant="small" weight="medium" color={textColor} numberOfLines={2}>
        {icon && <AppIcon name={icon} size={13} color={textColor} />}
        {icon ? ` ${label}` : label}
      </AppText>
      {tile.hasOpenIssue && <View style={styles.issueDot} />}
      {isSelected !== undefined && (
        <View style={[styles.checkMark, isSelected && styles.checked]}>
          {isSelected && <AppIcon name="check-bold" size={13} color="onPrimary" />}
        </View>
      )}
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: 8,
    paddingRight: 4,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  empty: { borderColor: colors.emptyBox, backgroundColor: colors.emptyBox },
  // A solid fill, since a tint could be mistaken for a status colour.
  selected: { backgroundColor: colors.selected },
  line: { flexDirection: 'row' },
  shrinking: { flexShrink: 1 },
  digits: { flexShrink: 0 },
  issueDot: {
    position: 'absolute',
    top: -5,
    right: -5,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
  checkMark: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  checked: { borderColor: colors.background, backgroundColor: colors.primary },
}));
