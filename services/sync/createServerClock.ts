import { MINUTE_MS } from '@/domain/farmTime';
import type { ValueStore } from '@/storage/createValueStore';

const STORAGE_KEY = 'serverClock';
const MAX_SKEW_MS = 5 * MINUTE_MS;

type Calibration = { offsetMs: number; serverTimeMs: number };

export type ServerClock = ReturnType<typeof createServerClock>;

/** Estimates the server's time, so that a wrong phone clock does not mistime entries. */
export function createServerClock(values: ValueStore, getDeviceTimeMs = () => Date.now()) {
  let calibration: Calibration = { offsetMs: 0, serverTimeMs: 0 };
  let calibratedAtUptimeMs = performance.now();

  function applyCalibration(next: Calibration) {
    calibration = next;
    calibratedAtUptimeMs = performance.now();
  }

  function getNow(): Date {
    // The monotonic clock can pause while the phone sleeps, so it gives only a lower bound.
    const earliestMs = calibration.serverTimeMs + performance.now() - calibratedAtUptimeMs;
    return new Date(Math.max(getDeviceTimeMs() + calibration.offsetMs, earliestMs));
  }

  return {
    getNow,

    isDeviceClockWrong: () => Math.abs(getNow().getTime() - getDeviceTimeMs()) > MAX_SKEW_MS,

    async load() {
      applyCalibration((await values.load<Calibration>(STORAGE_KEY)) ?? calibration);
    },

    /**
     * `serverTime` can be as old as its request, which a weak signal or a suspended app makes
     * minutes or hours. The estimate therefore moves only as far as the reply proves it wrong.
     */
    async calibrate(serverTime: string, requestedAt = getNow()) {
      const serverTimeMs = Date.parse(serverTime);
      const nowMs = getNow().getTime();
      const latestMs = serverTimeMs + nowMs - requestedAt.getTime();
      const correctedMs = Math.max(serverTimeMs, Math.min(nowMs, latestMs));
      applyCalibration({ offsetMs: correctedMs - getDeviceTimeMs(), serverTimeMs });
      await values.save(STORAGE_KEY, calibration);
    },
  };
}
