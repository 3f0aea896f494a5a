import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { PressTarget } from '@/components/PressTarget';
import { spacing } from '@/components/theme';
import { ToneBadge } from '@/components/ToneBadge';
import { useFormatter } from '@/context/useFormatter';
import type { MergedEntry } from '@/domain/history/timeline';
import { joinParts } from '@/locales/joinParts';

import type { EntryDescription } from './describeEntry';

type Props = {
  description: EntryDescription;
  entry: Pick<MergedEntry, 'at' | 'byUserId' | 'byName' | 'isPending'>;
  iconColor?: string;
  isIndented?: boolean;
  onPress?(): void;
};

/** What was done, when and by whom. */
export function EntryRow({ description, entry, iconColor, isIndented, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const { title, icon, tone, detail, note } = description;
  const author = entry.byUserId === null ? t('shell.formerMember') : entry.byName;
  const rowStyle = [styles.row, isIndented && styles.indented];

  const content = (
    <>
      <IconCircle icon={icon} tone={tone} color={iconColor} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {!!detail && <AppText>{detail}</AppText>}
        {!!note && <AppText>{note}</AppText>}
        <AppText variant="caption">{joinParts([formatDateTime(entry.at), author])}</AppText>
      </View>
      {entry.isPending && (
        <ToneBadge label={t('timeline.pending')} tone="primary" icon="cloud-upload-outline" />
      )}
      {onPress && !entry.isPending && <AppIcon name="chevron-right" />}
    </>
  );

  if (onPress) {
    return (
      <PressTarget onPress={onPress} style={rowStyle}>
        {content}
      </PressTarget>
    );
  }
  return (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  indented: { marginLeft: spacing.xl },
  texts: { flex: 1 },
}));
