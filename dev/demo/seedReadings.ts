import { randomUUID } from 'node:crypto';

import { differenceInMinutes } from 'date-fns';

import type { ParameterType, WaterParameter, WaterSystem } from '@/types/api';

import { getData } from '../backend/apiClient';
import type { FarmClient, ItemInput } from '../backend/FarmClient';
import { BIOFILTER_FAILURE_DAYS_AGO, HISTORY_DAY_COUNT, type Calendar } from './createCalendar';
import type { Random } from './createRandom';
import { EAST_SYSTEM_NAME } from './seedLayout';

type Profile = { mean: number; dailySwing: number; drift: number; hours: number[] };

const METER_HOURS = [6, 10, 14, 18, 22];
const TEST_KIT_HOURS = [8];

const PROFILES: Partial<Record<ParameterType, Profile>> = {
  salinity: { mean: 20.5, dailySwing: 0.2, drift: 1.6, hours: METER_HOURS },
  ph: { mean: 8.08, dailySwing: 0.09, drift: 0.1, hours: METER_HOURS },
  temperature: { mean: 28.4, dailySwing: 0.9, drift: 0.8, hours: METER_HOURS },
  dissolved_oxygen: { mean: 6.4, dailySwing: -0.3, drift: 0.4, hours: METER_HOURS },
  total_ammonia: { mean: 0.22, dailySwing: 0, drift: 0.1, hours: TEST_KIT_HOURS },
  nitrite: { mean: 0.12, dailySwing: 0, drift: 0.06, hours: TEST_KIT_HOURS },
  alkalinity: { mean: 130, dailySwing: 0, drift: 12, hours: TEST_KIT_HOURS },
};

/** Departures from the profile; `offset` applies at `daysAgo` and fades on both sides. */
const EXCURSIONS = [
  { type: 'total_ammonia', isEast: true, daysAgo: BIOFILTER_FAILURE_DAYS_AGO, offset: 3.4 },
  { type: 'nitrite', isEast: true, daysAgo: BIOFILTER_FAILURE_DAYS_AGO - 2, offset: 1.5 },
  { type: 'ph', isEast: true, daysAgo: BIOFILTER_FAILURE_DAYS_AGO, offset: -0.7 },
  { type: 'temperature', isEast: false, daysAgo: 6, offset: 3.2 },
  { type: 'salinity', isEast: false, daysAgo: 58, offset: -7.5 },
  { type: 'ph', isEast: false, daysAgo: 0, offset: 0.42 },
  { type: 'total_ammonia', isEast: false, daysAgo: 0, offset: 1.3 },
];
const EXCURSION_WIDTH_DAYS = 1.6;
const DAYS_AGO_WITHOUT_READINGS = [3, 41, 42];
const LATEST_READING_MINUTES_AGO = 25;
const MINUTES_PER_DAY = 24 * 60;

function listReadingDates(profile: Profile, calendar: Calendar): Date[] {
  const latestDate = new Date(calendar.getRecentTime(LATEST_READING_MINUTES_AGO));
  const dates = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, daysAgo) => daysAgo)
    .filter((daysAgo) => !DAYS_AGO_WITHOUT_READINGS.includes(daysAgo))
    .flatMap((daysAgo) => profile.hours.map((hour) => calendar.getDate(daysAgo, hour)));
  return [...dates.filter((date) => date < latestDate), latestDate];
}

function listReadings(
  system: WaterSystem,
  parameter: WaterParameter,
  calendar: Calendar,
  random: Random,
): ItemInput<'/readings'>[] {
  const profile = parameter.parameterType && PROFILES[parameter.parameterType];
  if (!profile) {
    return [];
  }
  const isEast = system.name === EAST_SYSTEM_NAME;
  const excursions = EXCURSIONS.filter(
    (entry) => entry.type === parameter.parameterType && entry.isEast === isEast,
  );
  const driftPhase = random.getNumber(0, 2 * Math.PI);

  return listReadingDates(profile, calendar).map((date) => {
    const daysAgo = differenceInMinutes(calendar.now, date) / MINUTES_PER_DAY;
    let value =
      profile.mean +
      profile.dailySwing * Math.sin(((date.getHours() - 9) / 12) * Math.PI) +
      profile.drift * (Math.sin(daysAgo / 5 + driftPhase) + random.getNumber(-0.25, 0.25));
    for (const excursion of excursions) {
      const distance = (daysAgo - excursion.daysAgo) / EXCURSION_WIDTH_DAYS;
      value += excursion.offset * Math.exp(-(distance ** 2));
    }
    return {
      systemId: system.id,
      parameterId: parameter.id,
      value: Number(value.toFixed(parameter.decimals)),
      at: date.toISOString(),
    };
  });
}

/** Adds a system whose last test is two days old. */
export async function seedUntestedSystem(owner: FarmClient, calendar: Calendar) {
  const body = { name: 'Quarantine' };
  await getData(owner.api.POST('/farms/{farmId}/systems', { params: owner.params, body }));
  await owner.addReading('Salinity', 21, { systemName: body.name, at: calendar.getTime(2, 8) });
}

export async function seedReadings(worker: FarmClient, calendar: Calendar, random: Random) {
  const { systems, parameters } = await worker.getSnapshot();
  const readings = systems.flatMap((system) =>
    parameters.flatMap((parameter) => listReadings(system, parameter, calendar, random)),
  );
  const mistypedReading = {
    id: randomUUID(),
    systemId: (await worker.getSystem()).id,
    parameterId: (await worker.getParameter('Temperature')).id,
    value: 2.9,
    at: calendar.getTime(1, 13.9),
  };
  await worker.sendItems('/readings', [...readings, mistypedReading]);
  await worker.sendItems('/reading-voids', [
    { readingId: mistypedReading.id, at: calendar.getTime(1, 13.95) },
  ]);
}
