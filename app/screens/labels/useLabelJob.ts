import { useEffect, useRef, useState } from 'react';

import type { Label, SheetGeometry } from '@/domain/layout/labelSheet';
import type { PrintJob } from '@/services/device/DeviceServices';

import { buildLabelHtml } from './buildLabelHtml';

/** Builds a print job in steps that leave the UI responsive. Leaving the screen cancels it. */
export function useLabelJob(labels: Label[], geometry: SheetGeometry) {
  const [doneCount, setDoneCount] = useState<number>();
  const isCancelled = useRef(false);

  useEffect(
    () => () => {
      isCancelled.current = true;
    },
    [],
  );

  async function reportProgress(count: number) {
    setDoneCount(count);
    await new Promise((resolve) => setTimeout(resolve));
    if (isCancelled.current) throw new Error(`label job was cancelled after ${count} labels`);
  }

  /** Resolves to undefined when the job is cancelled. */
  async function buildJob(): Promise<PrintJob | undefined> {
    isCancelled.current = false;
    try {
      const html = await buildLabelHtml(labels, geometry, reportProgress);
      return { html, width: geometry.pageWidth, height: geometry.pageHeight };
    } catch (error) {
      if (isCancelled.current) return undefined;
      throw error;
    } finally {
      setDoneCount(undefined);
    }
  }

  function cancelJob() {
    isCancelled.current = true;
  }

  return { buildJob, cancelJob, doneCount };
}
