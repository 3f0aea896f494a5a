import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BandBadge } from '@/components/BandBadge';
import { spacing } from '@/components/theme';
import { ToneBadge } from '@/components/ToneBadge';
import { useFormatter } from '@/context/useFormatter';
import { classifyReading } from '@/domain/water/classifyReading';
import type { ListedReading } from '@/domain/water/mergeReadings';
import { formatReading } from '@/locales/formatReading';
import { joinParts } from '@/locales/joinParts';
import type { WaterParameter } from '@/types/api';

type Props = {
  reading: ListedReading;
  parameter: WaterParameter;
  systemName?: string;
  onVoid?: () => void;
};

export function ReadingRow({ reading, parameter, systemName, onVoid }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const { voided } = reading;
  const value = formatReading(reading.value, parameter);
  const time = formatDateTime(reading.at);
  const band = classifyReading(reading.value, parameter);
  const formerMember = t('shell.formerMember');

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <View style={styles.valueLine}>
          <AppText
            variant="heading"
            tabular
            color={voided ? 'textSecondary' : 'text'}
            style={voided && styles.struck}
          >
            {value}
          </AppText>
          {!voided && band !== 'noTarget' && <BandBadge band={band} />}
          {reading.isPending && (
            <ToneBadge icon="cloud-upload-outline" label={t('water.list.pending')} />
          )}
        </View>
        <AppText variant="caption">
          {joinParts([time, systemName, reading.byName ?? formerMember])}
        </AppText>
        {voided && (
          <AppText variant="caption" weight="medium" color="text">
            {t('water.list.voidedBy', {
              name: voided.byName ?? formerMember,
              time: formatDateTime(voided.at),
            })}
          </AppText>
        )}
      </View>
      {onVoid && (
        <ActionButton
          variant="link"
          isCompact
          label={t('water.list.void')}
          aria-label={t('water.list.voidLabel', { value, time })}
          onPress={onVoid}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
}));
