import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/SearchField';
import { SelectableRow } from '@/components/SelectableRow';
import {
  describeTimeZone,
  findTimeZone,
  formatUtcOffset,
  listSuggestedTimeZones,
  searchTimeZones,
} from '@/domain/timeZones';
import { joinParts } from '@/locales/joinParts';

/** A sheet's list is not virtualised. No country has more zones than this. */
const MAX_RESULT_COUNT = 30;

type Props = { value: string; onChoose(name: string): void; onClose(): void };

export function TimeZoneSheet({ value, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const selectedZone = findTimeZone(value);
  const zones = query.trim() ? searchTimeZones(query) : listSuggestedTimeZones(value);

  return (
    <ActionSheet isOpen title={t('farms.timeZone')} onClose={onClose}>
      <SearchField label={t('farms.searchTimeZones')} value={query} onChangeText={setQuery} />
      <View role="radiogroup" style={styles.results}>
        {zones.slice(0, MAX_RESULT_COUNT).map((zone) => (
          <SelectableRow
            key={zone.name}
            role="radio"
            title={describeTimeZone(zone.name)}
            subtitle={joinParts([formatUtcOffset(zone), ...zone.mainCities.slice(1, 3)])}
            isSelected={zone === selectedZone}
            onPress={() => onChoose(zone === selectedZone ? value : zone.name)}
          />
        ))}
        {zones.length === 0 && <AppText color="textSecondary">{t('common.noMatches')}</AppText>}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the search field high on the screen while the results shrink.
  results: { minHeight: 360 },
});
