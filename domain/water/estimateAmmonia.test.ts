import { buildLatestReading, buildState } from '@/test/helpers/builders';
import type { LatestReading, WaterParameter } from '@/types/api';

import { computeUnionisedFraction, estimateAmmonia } from './estimateAmmonia';
import { listSystemStates } from './waterState';

const NOW = new Date('2026-01-05T12:00:00Z');
const VALUES = { salinity: 34, ph: 8, temperature: 25, tan: 2 };
const TOTAL_AMMONIA: WaterParameter = {
  id: 'tan',
  name: 'Any name',
  unit: 'mg/L',
  decimals: 2,
  validMin: 0,
  validMax: 50,
  parameterType: 'total_ammonia',
  archived: false,
  hasReadings: true,
};

/** Both arguments hold overrides by parameter id. */
function estimateWith(
  parameterChanges: Record<string, Partial<WaterParameter>> = {},
  readingChanges: Record<string, Partial<LatestReading>> = {},
) {
  const parameters = [...buildState().parameters, TOTAL_AMMONIA].map((parameter) => ({
    ...parameter,
    ...parameterChanges[parameter.id],
  }));
  const latestReadings = Object.entries(VALUES).map(([parameterId, value]) =>
    buildLatestReading({ parameterId, value, ...readingChanges[parameterId] }),
  );
  const systemStates = listSystemStates(buildState({ parameters, latestReadings }), NOW);
  return systemStates.map((state) => estimateAmmonia(parameters, state))[0];
}

describe('computeUnionisedFraction', () => {
  // Percentages from Trussell (1972) for fresh water, and Bower and Bidwell (1978) for seawater.
  it.each([
    [20, 7.5, 0, 1.24],
    [20, 8.0, 0, 3.83],
    [25, 7.5, 0, 1.73],
    [25, 8.0, 0, 5.28],
    [25, 8.5, 0, 14.97],
    [20, 7.5, 34, 0.963],
    [20, 8.0, 34, 2.98],
    [25, 7.5, 34, 1.39],
    [25, 8.0, 34, 4.28],
    [25, 8.5, 34, 12.4],
  ])('matches the published value at %d °C, pH %d, %d ppt', (celsius, ph, salinity, expected) => {
    const actual = 100 * computeUnionisedFraction(ph, celsius, salinity);

    expect(Math.abs(actual / expected - 1)).toBeLessThan(0.025);
  });
});

describe('estimateAmmonia', () => {
  const expectedEstimate = { kind: 'estimate', value: expect.closeTo(2 * 0.0428, 2) };

  it('multiplies total ammonia by the un-ionised fraction', () => {
    expect(estimateWith()).toMatchObject(expectedEstimate);
  });

  it('converts a temperature in Fahrenheit', () => {
    const actual = estimateWith({ temperature: { unit: '°F' } }, { temperature: { value: 77 } });

    expect(actual).toMatchObject(expectedEstimate);
  });

  it.each(['ppm', 'MG/L', 'mg N/L', 'mg/L as N'])('accepts total ammonia in %s', (unit) => {
    expect(estimateWith({ tan: { unit } })).toMatchObject(expectedEstimate);
  });

  it('gives no value for a unit that it cannot convert', () => {
    const actual = estimateWith({ salinity: { unit: 'mS/cm' } });

    expect(actual).toMatchObject({ kind: 'unknownUnit', parameter: { id: 'salinity' } });
  });

  it('names an input whose latest reading is older than 24 hours', () => {
    const actual = estimateWith({}, { ph: { at: '2026-01-04T11:00:00Z' } });

    expect(actual).toMatchObject({ kind: 'missingReadings', parameters: [{ id: 'ph' }] });
  });

  it('does not identify an input by its name', () => {
    const tan = { name: 'Total ammonia (TAN)', parameterType: undefined };

    expect(estimateWith({ tan })).toBeUndefined();
  });
});
