import { parseBoxPayload } from '@/domain/layout/boxPayload';
import type { Box } from '@/types/api';

import { useSession } from './SessionProvider';

type ScanFailure = 'notBoxCode' | 'noAccess' | 'otherFarm' | 'deletedBox' | 'notSynced';
type ScanResult = { box: Box; hasSwitchedFarm: boolean } | { failure: ScanFailure };

/**
 * Returns a function that finds the box of a scanned label. A box in the open farm takes no
 * request. It rejects when another farm has to be downloaded and cannot be.
 */
export function useBoxResolver({ canSwitchFarm }: { canSwitchFarm: boolean }) {
  const session = useSession();
  const isOffline = () => session.connectionStore.getState().isOffline;

  function findBox(qrToken: string): Box | undefined {
    const { state } = session.farmStore.getState();
    return state?.boxesById.get(state.layout.boxIdByQrToken.get(qrToken) ?? '');
  }

  async function checkMembership(farmId: string): Promise<boolean> {
    const isListed = () => !!session.accountStore.getState().farms?.some(({ id }) => id === farmId);
    // The user may have joined that farm on another phone.
    if (!isListed() && !isOffline()) await session.refreshAccount();
    return isListed();
  }

  return async function resolveBox(text: string): Promise<ScanResult> {
    const payload = parseBoxPayload(text);
    if (!payload) return { failure: 'notBoxCode' };

    const isOtherFarm = payload.farmId !== session.farmStore.getState().state?.farm.id;
    if (isOtherFarm) {
      if (!(await checkMembership(payload.farmId))) return { failure: 'noAccess' };
      if (!canSwitchFarm) return { failure: 'otherFarm' };
      await session.openFarm(payload.farmId);
    }

    // The box may be newer than the cached snapshot.
    if (!findBox(payload.qrToken) && !isOffline()) await session.syncNow();
    const box = findBox(payload.qrToken);
    if (box) return { box, hasSwitchedFarm: isOtherFarm };
    return { failure: session.syncStore.getState().error ? 'notSynced' : 'deletedBox' };
  };
}
