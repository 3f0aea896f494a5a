import { createContext, use, useDeferredValue, useMemo, type ReactNode } from 'react';

import { listAlerts, type Alert } from '@/domain/dailyWork/listAlerts';
import { summarizeCrabs, type FarmCrabSummary } from '@/domain/dailyWork/summarizeCrabs';

import { useFarm } from './FarmProvider';
import { useServices } from './ServicesProvider';
import { useFarmDay } from './useFarmDay';
import { usePermission } from './usePermission';
import { useRequiredContext } from './useRequiredContext';

type DailySummary = {
  now: Date;
  crabs: FarmCrabSummary;
  alerts: Alert[];
  notificationPermission: ReturnType<typeof usePermission>;
};

const DailySummaryContext = createContext<DailySummary | undefined>(undefined);
const AlertCountContext = createContext(0);

/** Computes the summary once for the Today tab, its badge and the reminders. */
export function DailySummaryProvider({ children }: { children: ReactNode }) {
  // Deferred, so that a changed tile never waits for the pass over all boxes.
  const state = useDeferredValue(useFarm());
  const { now, today } = useFarmDay();
  const crabs = useMemo(() => summarizeCrabs(state, today), [state, today]);
  const alerts = useMemo(() => listAlerts(crabs, state, now), [crabs, state, now]);
  const { state: permissionState, request } = usePermission(
    useServices().device.notifications.permission,
  );
  const summary = useMemo(
    () => ({ now, crabs, alerts, notificationPermission: { state: permissionState, request } }),
    [now, crabs, alerts, permissionState, request],
  );

  return (
    <DailySummaryContext value={summary}>
      <AlertCountContext value={alerts.length}>{children}</AlertCountContext>
    </DailySummaryContext>
  );
}

export function useDailySummary(): DailySummary {
  return useRequiredContext(DailySummaryContext, 'DailySummaryProvider');
}

/** Renders its caller again only when the number of alerts changes. */
export function useAlertCount(): number {
  return use(AlertCountContext);
}
