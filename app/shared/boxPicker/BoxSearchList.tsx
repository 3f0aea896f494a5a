import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTile, formatTileName } from '@/app/shared/boxGrid/describeTile';
import { ColorDot } from '@/components/ColorDot';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { SCREEN_PADDING, spacing, useColors } from '@/components/theme';
import { ToneBadge } from '@/components/ToneBadge';
import { useBottomInset } from '@/components/useBottomInset';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { listFarmBoxes } from '@/domain/layout/boxSections';
import { searchBoxes } from '@/domain/layout/searchBoxes';
import type { Box } from '@/types/api';

type Props = {
  onSelect(box: Box): void;
  /** Limits the boxes on offer. Memoise it, or declare it outside the component. */
  isIncluded?(box: Box): boolean;
  /** Shown when no box is on offer, whatever the query. */
  emptyState?: ReactElement;
  /** Shown under the title when the query matches no box on offer. */
  noMatchText?: string;
  autoFocus?: boolean;
};

/** A search field above a virtualised list. It fills a screen's body and pads itself. */
export function BoxSearchList({ onSelect, isIncluded, emptyState, noMatchText, autoFocus }: Props) {
  const { t } = useTranslation();
  const state = useFarm();
  const paddingBottom = useBottomInset() + SCREEN_PADDING;
  const listRef = useRef<FlashListRef<Box>>(null);
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => listFarmBoxes(state).filter((box) => isIncluded?.(box) ?? true),
    [state, isIncluded],
  );
  const results = useMemo(() => searchBoxes(candidates, query), [candidates, query]);

  if (candidates.length === 0) {
    return emptyState ?? <EmptyState icon="view-grid-outline" title={t('shell.noBoxes')} />;
  }

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectBestMatch() {
    if (query.trim() !== '' && results[0]) onSelect(results[0]);
  }

  return (
    <View style={styles.fill}>
      <SearchField
        label={t('layout.search.label')}
        placeholder={t('layout.search.placeholder', { code: candidates[0]?.code ?? '' })}
        value={query}
        onChangeText={changeQuery}
        onSubmitEditing={selectBestMatch}
        autoFocus={autoFocus}
        style={styles.field}
      />
      <FlashList
        ref={listRef}
        // The list would otherwise scroll to follow a box whose rank changes.
        maintainVisibleContentPosition={{ disabled: true }}
        data={results}
        keyExtractor={(box) => box.id}
        renderItem={({ item }) => <SearchResult box={item} onPress={() => onSelect(item)} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('layout.search.noMatchTitle')}
            text={noMatchText ?? t('layout.search.noMatchText')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      />
    </View>
  );
}

function SearchResult({ box, onPress }: { box: Box; onPress(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { rows, statuses } = useFarm();
  const tile = describeTile(box, statuses);
  const rowTitle = t('layout.rowTitle', { name: findById(rows, box.rowId)?.name ?? '' });

  return (
    <ListRow
      title={box.code}
      subtitle={`${tile.label} · ${rowTitle}`}
      aria-label={formatTileName(tile)}
      leading={<ColorDot color={tile.color ?? colors.controlBorder} size={12} />}
      badge={tile.hasOpenIssue && <ToneBadge tone="danger" label={t('layout.search.issue')} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { margin: SCREEN_PADDING, marginBottom: spacing.xs },
});
