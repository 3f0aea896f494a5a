import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ActivityType, Box } from '@/types/api';
import type { StackParams } from '@/types/navigation';

export type BoxSheetName =
  | ActivityType
  | 'status'
  | 'stocking'
  | 'stockingAfterScan'
  | 'removal'
  | 'qrCode'
  | 'menu'
  | 'pastCrabs';

export type BoxSheet = ReturnType<typeof useBoxSheet>;

/** Holds which of a box's sheets is open. Each navigation with `opensStatusSheet` opens one. */
export function useBoxSheet(box: Box, params: StackParams['BoxDetail']) {
  const isFocused = useIsFocused();
  const [opened, setOpened] = useState<{ name: BoxSheetName; box: Box }>();
  const [handledParams, setHandledParams] = useState<typeof params>();
  const open = (name: BoxSheetName) => setOpened({ name, box });

  if (params !== handledParams) {
    setHandledParams(params);
    if (params.opensStatusSheet) open(box.crab ? 'status' : 'stockingAfterScan');
  }

  return {
    name: isFocused ? opened?.name : undefined,
    /** Keeps the crab that the sheet was opened for, so that no entry names the box's next crab. */
    targetBox: opened && opened.box.crab?.id !== box.crab?.id ? opened.box : box,
    open,
    close: () => setOpened(undefined),
  };
}
