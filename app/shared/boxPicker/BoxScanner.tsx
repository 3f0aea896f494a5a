import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/app/forms/describeError';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useBoxResolver } from '@/context/useBoxResolver';
import { usePermission } from '@/context/usePermission';
import { buildBoxPayload } from '@/domain/layout/boxPayload';
import type { Box } from '@/types/api';

import { BoxSearchList } from './BoxSearchList';
import { CameraPanel } from './CameraPanel';
import { ScanNotice, type Notice } from './ScanNotice';
import { useRepeatFilter } from './useRepeatFilter';

export const NOTICE_DURATION_MS = 5000;

/** `ignored` gives no haptic and leaves the current notice in place. */
export type ScanOutcome = Notice | 'ignored' | void;

type Props = {
  canSwitchFarm?: boolean;
  /** Ignores every label, for as long as a sheet hides the result of a scan. */
  isPaused?: boolean;
  /** Called once for each scanned box. A returned notice is shown over the camera. */
  onScanBox(box: Box, hasSwitchedFarm: boolean): Promise<ScanOutcome> | ScanOutcome;
  /** Replaces the scanner's own search, which passes the chosen box to `onScanBox`. */
  onTypeCode?(): void;
};

function buildErrorNotice(error: unknown): Notice {
  return { message: describeError(error), tone: 'danger' };
}

/** Scans box labels, and handles the permission and every label that names no box. */
export function BoxScanner({ canSwitchFarm = false, isPaused, onScanBox, onTypeCode }: Props) {
  const { t } = useTranslation();
  const { camera, haptics } = useServices().device;
  const { state: permissionState, request: requestPermission } = usePermission(camera.permission);
  const { farm } = useFarm();
  const resolveBox = useBoxResolver({ canSwitchFarm });
  const isNewScan = useRepeatFilter();
  const isResolving = useRef(false);
  const [notice, setNotice] = useState<Notice>();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isSearching, setIsSearching] = useState(false);

  useEffect(() => {
    if (permissionState === 'undetermined') void requestPermission();
  }, [permissionState, requestPermission]);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(undefined), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  async function processScan(payload: string): Promise<ScanOutcome> {
    try {
      const result = await resolveBox(payload);
      if ('box' in result) return await onScanBox(result.box, result.hasSwitchedFarm);
      return { message: t(`scanner.failures.${result.failure}`), tone: 'danger' };
    } catch (error) {
      return buildErrorNotice(error);
    }
  }

  async function handleScan(payload: string) {
    if (!isPaused && !isResolving.current && isNewScan(payload)) await submitPayload(payload);
  }

  async function submitPayload(payload: string) {
    isResolving.current = true;
    const result = (await processScan(payload)) ?? undefined;
    isResolving.current = false;
    if (result !== 'ignored') reportResult(result);
  }

  async function selectTypedBox(box: Box) {
    setIsSearching(false);
    await submitPayload(buildBoxPayload(farm.id, box.qrToken));
  }

  function undoScan({ undo }: Notice) {
    setNotice(undefined);
    void undo?.().catch(buildErrorNotice).then(reportResult);
  }

  function reportResult(result: Notice | undefined) {
    setNotice(result);
    if (result && result.tone !== 'success') haptics.signalError();
    else haptics.signalSuccess();
  }

  const openSearch = onTypeCode ?? (() => setIsSearching(true));
  const noticeView = notice && <ScanNotice notice={notice} onUndo={() => undoScan(notice)} />;

  if (isSearching) {
    return (
      <>
        <BoxSearchList autoFocus onSelect={selectTypedBox} />
        <ActionButton
          variant="link"
          label={t('common.cancel')}
          onPress={() => setIsSearching(false)}
        />
      </>
    );
  }
  if (permissionState === undefined) return null;
  if (permissionState === 'granted' && !hasCameraFailed) {
    return (
      <CameraPanel
        onScan={handleScan}
        onError={() => setHasCameraFailed(true)}
        onTypeCode={openSearch}
      >
        {noticeView}
      </CameraPanel>
    );
  }

  const problem = hasCameraFailed
    ? {
        title: t('scanner.cameraFailedTitle'),
        text: t('scanner.cameraFailedText'),
        action: { label: t('common.tryAgain'), onPress: () => setHasCameraFailed(false) },
      }
    : {
        title: t('scanner.deniedTitle'),
        text: t('scanner.deniedText'),
        action: {
          label: t(permissionState === 'blocked' ? 'scanner.openSettings' : 'scanner.allowCamera'),
          onPress: requestPermission,
        },
      };
  return (
    <ScrollBody>
      {noticeView}
      <EmptyState icon="camera-off-outline" {...problem}>
        <ActionButton
          variant="secondary"
          icon="keyboard"
          label={t('scanner.typeCode')}
          onPress={openSearch}
        />
      </EmptyState>
    </ScrollBody>
  );
}
