import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTIVITY_TYPES } from '@/app/shared/crabForms/ActivitySheet';
import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PressTarget } from '@/components/PressTarget';
import { radius, spacing } from '@/components/theme';
import type { ActivityType } from '@/types/api';

type Props = { onLogActivity(type: ActivityType): void; onAddIssue(): void };

export function QuickActions({ onLogActivity, onAddIssue }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {ACTIVITY_TYPES.map((type) => (
        <QuickAction
          key={type}
          icon={ACTIVITY_ICONS[type]}
          label={t(`box.actions.${type}`)}
          onPress={() => onLogActivity(type)}
        />
      ))}
      <QuickAction icon="medical-bag" label={t('box.actions.issue')} onPress={onAddIssue} />
    </View>
  );
}

type QuickActionProps = { icon: IconName; label: string; onPress(): void };

function QuickAction({ icon, label, onPress }: QuickActionProps) {
  const styles = useStyles();
  return (
    <PressTarget aria-label={label} onPress={onPress} style={styles.action}>
      <AppIcon name={icon} color="primary" />
      <AppText variant="caption" weight="semibold" color="heading">
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
}));
