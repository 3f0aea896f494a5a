import { buildLatestReading, buildState } from '@/test/helpers/builders';
import type { LatestReading } from '@/types/api';

import { findSystemState, listParameterStates, listSystemStates } from './waterState';

const NOW = new Date('2026-01-05T12:00:00Z');
const SYSTEMS = [
  { id: 'main', name: 'Main system', archived: false },
  { id: 'east', name: 'East', archived: false },
  { id: 'retired', name: 'Retired', archived: true },
];

function buildFarm(readings: Partial<LatestReading>[]) {
  return buildState({ systems: SYSTEMS, latestReadings: readings.map(buildLatestReading) });
}

function findPhState(readings: Partial<LatestReading>[]) {
  const farm = buildFarm(readings);
  return listParameterStates(farm.parameters, listSystemStates(farm, NOW)).find(
    ({ parameter }) => parameter.id === 'ph',
  );
}

describe('findSystemState', () => {
  it('lists the readings outside their target, worst first', () => {
    const farm = buildFarm([
      { parameterId: 'salinity', value: 20 },
      { parameterId: 'ph', value: 8.6 },
      { parameterId: 'temperature', value: 35 },
    ]);

    const actual = findSystemState(farm, 'main', NOW);

    expect(actual?.worstBand).toBe('outOfRange');
    expect(actual?.readingsOutsideTarget.map(({ parameter }) => parameter.id)).toEqual([
      'temperature',
      'ph',
    ]);
  });

  it.each([
    ['2026-01-04T12:00:00Z', 'fresh'],
    ['2026-01-04T11:59:59Z', 'old'],
  ])('reports a latest reading at %s as %s', (at, expected) => {
    expect(findSystemState(buildFarm([{ at }]), 'main', NOW)?.freshness).toBe(expected);
  });

  it('reports a system without readings as untested', () => {
    expect(findSystemState(buildFarm([{}]), 'east', NOW)?.freshness).toBe('untested');
  });

  it('returns undefined for an archived system', () => {
    expect(findSystemState(buildFarm([]), 'retired', NOW)).toBeUndefined();
  });
});

describe('listParameterStates', () => {
  const newerReading = { systemId: 'east', value: 8.6, at: '2026-01-05T11:00:00Z' };

  it('selects the newest reading of any system', () => {
    expect(findPhState([{ value: 8 }, newerReading])?.newest?.system.id).toBe('east');
  });

  it('names a system whose latest reading is in a worse band', () => {
    const actual = findPhState([{ value: 9.5 }, newerReading]);

    expect(actual?.worseReadings.map(({ system }) => system.id)).toEqual(['main']);
  });

  it('omits a system whose latest reading is in the same band', () => {
    expect(findPhState([{ value: 8.7 }, newerReading])?.worseReadings).toEqual([]);
  });

  it('ignores the readings of an archived system', () => {
    expect(findPhState([{ systemId: 'retired' }])?.newest).toBeUndefined();
  });
});
