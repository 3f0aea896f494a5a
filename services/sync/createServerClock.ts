import { MINUTE_MS } from '@/domain/farmTime';
import type { ValueStore } from '@/storage/createValueStore';

const STORAGE_KEY = 'serverClock';
const MAX_SKEW_MS = 5 * MINUTE_MS;

type Calibration = { offsetMs: number; serverTimeMs: number };

export type ServerClock = ReturnType<typeof createServerClock>;

/** Estimates the server's time, so that a wrong phone clock does not mistime entries. */
export function createServerClock(values: ValueStore) {
  let calibration: Calibration = { offsetMs: 0, serverTimeMs: 0 };
  let calibratedAtUptimeMs = performance.now();

  function applyCalibration(next: Calibration) {
    calibration = next;
    calibratedAtUptimeMs = performance.now();
  }

  function getNow(): Date {
    // The monotonic clock can pause while the phone sleeps, so it gives only a lower bound.
    const earliestMs = calibration.serverTimeMs + performance.now() - calibratedAtUptimeMs;
    return new Date(Math.max(Date.now() + calibration.offsetMs, earliestMs));
  }

  return {
    getNow,

    isDeviceClockWrong: () => Math.abs(getNow().getTime() - Date.now()) > MAX_SKEW_MS,

    async load() {
      applyCalibration((await values.load<Calibration>(STORAGE_KEY)) ?? calibration);
    },

    async calibrate(serverTime: string) {
      const serverTimeMs = Date.parse(serverTime);
      applyCalibration({ offsetMs: serverTimeMs - Date.now(), serverTimeMs });
      await values.save(STORAGE_KEY, calibration);
    },
  };
}
