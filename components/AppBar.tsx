import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { InitialsAvatar } from './InitialsAvatar';
import { PressTarget } from './PressTarget';
import { SquareButton } from './SquareButton';
import { HEADER_HEIGHT, MAX_HEADER_FONT_SCALE, spacing } from './theme';

/** Below this window width the logo block is dropped to leave room for the farm name. */
const MIN_WIDTH_WITH_LOGO = 350;

type AppBarProps = {
  farmName: string;
  subtitle: string;
  userName: string;
  onPressFarm: () => void;
  onPressSearch: () => void;
  onPressScan: () => void;
  onPressAvatar: () => void;
};

export function AppBar({
  farmName,
  subtitle,
  userName,
  onPressFarm,
  onPressSearch,
  onPressScan,
  onPressAvatar,
}: AppBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.bar}>
      {width >= MIN_WIDTH_WITH_LOGO && (
        <View style={styles.logoBlock}>
          <BrandMark size={42} />
        </View>
      )}
      <PressTarget
        aria-label={t('common.switchFarm', { farmName })}
        accessibilityHint={subtitle}
        onPress={() => onPressFarm()}
        style={styles.farm}
      >
        <View style={styles.farmNameLine}>
          <AppText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.farmName}
          >
            {farmName}
          </AppText>
          <AppIcon name="chevron-down" size={20} color="heading" />
        </View>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle}
        </AppText>
      </PressTarget>
      <View style={styles.actions}>
        <SquareButton icon="magnify" label={t('common.searchBoxes')} onPress={onPressSearch} />
        <SquareButton
          icon="qrcode-scan"
          iconSize={22}
          label={t('common.scanBox')}
          onPress={onPressScan}
        />
        <PressTarget
          aria-label={t('common.openAccount')}
          onPress={() => onPressAvatar()}
          style={styles.avatar}
        >
          <InitialsAvatar name={userName} />
        </PressTarget>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  logoBlock: {
    width: HEADER_HEIGHT,
    marginBottom: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  farm: { flex: 1, justifyContent: 'center', paddingLeft: 14, paddingRight: spacing.xs },
  farmNameLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  farmName: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 14 },
  avatar: { alignItems: 'center', justifyContent: 'center' },
}));
