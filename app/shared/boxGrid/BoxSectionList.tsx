import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '@/components/theme';
import { ThemedRefreshControl } from '@/components/ThemedRefreshControl';
import { useBottomInset } from '@/components/useBottomInset';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import type { BoxSection } from '@/domain/layout/boxSections';
import { splitIntoChunks } from '@/domain/splitIntoChunks';

type ListItem = { type: 'header' | 'chunk'; key: string; sectionId: string; boxIds: string[] };

export type BoxSectionListOptions = {
  /** Memoise it: the list items are rebuilt when its identity changes. */
  sections: BoxSection[];
  /** The list adds the screen padding to this, `header`, `footer` and `emptyState`. */
  renderSectionHeader?(sectionId: string): ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The box to scroll to when the list mounts. */
  initialBoxId?: string;
  bottomPadding?: number;
};

type Props = BoxSectionListOptions & {
  /** Memoise it. Returns the number of boxes that one list item of a section draws. */
  getChunkSize(sectionId: string): number;
  renderChunk(boxIds: string[], sectionId: string): ReactElement;
};

/** A virtualised list of sections of boxes that syncs when it is pulled down. */
export function BoxSectionList({
  sections,
  getChunkSize,
  renderChunk,
  renderSectionHeader,
  header,
  footer,
  emptyState,
  initialBoxId,
  bottomPadding = SCREEN_PADDING,
}: Props) {
  const paddingBottom = useBottomInset() + bottomPadding;
  const { isRefreshing, onRefresh } = usePullToRefresh();
  const hasHeaders = renderSectionHeader !== undefined;
  const items = useMemo(
    () => sections.flatMap((section) => listItems(section, getChunkSize(section.id), hasHeaders)),
    [sections, getChunkSize, hasHeaders],
  );
  const [initialScrollIndex] = useState(() => findScrollIndex(items, initialBoxId));

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'chunk'
          ? renderChunk(item.boxIds, item.sectionId)
          : addPadding(renderSectionHeader?.(item.sectionId))
      }
      initialScrollIndex={initialScrollIndex}
      ListHeaderComponent={addPadding(header)}
      ListFooterComponent={addPadding(footer)}
      ListEmptyComponent={addPadding(emptyState)}
      contentContainerStyle={{ paddingBottom }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
    />
  );
}

function listItems({ id, boxIds }: BoxSection, chunkSize: number, hasHeader: boolean): ListItem[] {
  const chunks = splitIntoChunks(boxIds, chunkSize).map((chunk, index): ListItem => ({
    type: 'chunk',
    key: `${id}/${index}`,
    sectionId: id,
    boxIds: chunk,
  }));
  return hasHeader ? [{ type: 'header', key: id, sectionId: id, boxIds: [] }, ...chunks] : chunks;
}

/** Returns the index of the item above the box, so that the box appears with some context. */
function findScrollIndex(items: ListItem[], boxId: string | undefined): number | undefined {
  const index = boxId ? items.findIndex((item) => item.boxIds.includes(boxId)) : -1;
  return index > 1 ? index - 1 : undefined;
}

function addPadding(element: ReactElement | null | undefined) {
  return element ? <View style={styles.padded}>{element}</View> : null;
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: SCREEN_PADDING } });
