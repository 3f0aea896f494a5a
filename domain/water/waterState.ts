import { listActive } from '@/domain/farmState';
import { compareNewestFirst, DAY_MS } from '@/domain/farmTime';
import type { LatestReading, WaterParameter, WaterSystem } from '@/types/api';
import type { FarmDetails } from '@/types/farm';

import { BAND_SEVERITY, classifyReading, isOutsideTarget, type Band } from './classifyReading';

export type WaterDetails = Pick<FarmDetails, 'parameters' | 'systems' | 'latestReadings'>;

/** The latest reading of one parameter in one system. */
export type ReadingState = {
  parameter: WaterParameter;
  system: WaterSystem;
  reading: LatestReading;
  band: Band;
  /** The reading is more than 24 hours old. */
  isOld: boolean;
};

export type SystemState = {
  system: WaterSystem;
  /** One for each active parameter that has a reading, in the parameters' order. */
  readings: ReadingState[];
  /** The readings in the warning or out-of-range band, worst first. */
  readingsOutsideTarget: ReadingState[];
  /** Undefined when the system has no reading. */
  worstBand?: Band;
  lastTestedAt?: string;
  /** `old` means that no reading is from the last 24 hours; `untested`, that there is none. */
  freshness: 'fresh' | 'old' | 'untested';
};

export type ParameterState = {
  parameter: WaterParameter;
  /** The newest reading among the systems in scope. */
  newest?: ReadingState;
  /** The other systems' latest readings that are in a worse band than `newest`, worst first. */
  worseReadings: ReadingState[];
};

/** Lists the state of each active system. */
export function listSystemStates(details: WaterDetails, now: Date): SystemState[] {
  return listActive(details.systems).map((system) => buildSystemState(details, system, now));
}

/** Returns undefined for a system that is absent or archived. */
export function findSystemState(details: WaterDetails, systemId: string | undefined, now: Date) {
  const system = listActive(details.systems).find(({ id }) => id === systemId);
  return system && buildSystemState(details, system, now);
}

/** Lists the state of each active parameter across `systemStates`. */
export function listParameterStates(
  parameters: WaterParameter[],
  systemStates: SystemState[],
): ParameterState[] {
  const allReadings = systemStates.flatMap((state) => state.readings);
  return listActive(parameters).map((parameter) => {
    const readings = allReadings.filter((state) => state.parameter.id === parameter.id);
    const [newest] = sortNewestFirst(readings);
    const newestSeverity = newest ? BAND_SEVERITY[newest.band] : 0;
    const worseReadings = readings.filter(({ band }) => BAND_SEVERITY[band] > newestSeverity);
    return { parameter, newest, worseReadings: sortWorstFirst(worseReadings) };
  });
}

function buildSystemState(details: WaterDetails, system: WaterSystem, now: Date): SystemState {
  const systemReadings = details.latestReadings.filter(({ systemId }) => systemId === system.id);
  const readings = listActive(details.parameters).flatMap((parameter): ReadingState[] => {
    const reading = systemReadings.find(({ parameterId }) => parameterId === parameter.id);
    if (!reading) return [];
    const isOld = now.getTime() - Date.parse(reading.at) > DAY_MS;
    return [{ parameter, system, reading, band: classifyReading(reading.value, parameter), isOld }];
  });

  const readingsBySeverity = sortWorstFirst(readings);
  const [newest] = sortNewestFirst(readings);
  return {
    system,
    readings,
    readingsOutsideTarget: readingsBySeverity.filter(({ band }) => isOutsideTarget(band)),
    worstBand: readingsBySeverity[0]?.band,
    lastTestedAt: newest?.reading.at,
    freshness: getFreshness(newest),
  };
}

function getFreshness(newest: ReadingState | undefined): SystemState['freshness'] {
  if (!newest) return 'untested';
  return newest.isOld ? 'old' : 'fresh';
}

function sortWorstFirst(readings: ReadingState[]): ReadingState[] {
  return [...readings].sort((left, right) => BAND_SEVERITY[right.band] - BAND_SEVERITY[left.band]);
}

export function sortNewestFirst(readings: ReadingState[]): ReadingState[] {
  return [...readings].sort((left, right) => compareNewestFirst(left.reading, right.reading));
}
