import { listActive } from '@/domain/farmState';
import type { WaterParameter } from '@/types/api';

import { sortNewestFirst, type ReadingState, type SystemState } from './waterState';

/** The estimate as a parameter, with the default margin of a single target. */
export const UNIONISED_AMMONIA = {
  unit: 'mg/L',
  decimals: 3,
  targetHigh: 0.03,
  warningHigh: 0.033,
};

const INPUT_TYPES = ['total_ammonia', 'ph', 'temperature', 'salinity'] as const;

type InputType = (typeof INPUT_TYPES)[number];

/** `toBaseUnit` converts to mg/L, pH, °C or ppt. A pattern matches a unit without its spaces. */
type UnitRule = { pattern: RegExp; toBaseUnit(value: number): number };

const getSameValue = (value: number) => value;

const UNIT_RULES: Record<InputType, UnitRule[]> = {
  total_ammonia: [{ pattern: /^(mg-?n?\/l|ppm)(as)?(n|tan)?$/i, toBaseUnit: getSameValue }],
  ph: [{ pattern: /^(ph)?$/i, toBaseUnit: getSameValue }],
  temperature: [
    { pattern: /^([°º]?c|℃)$/i, toBaseUnit: getSameValue },
    { pattern: /^([°º]?f|℉)$/i, toBaseUnit: (value) => ((value - 32) * 5) / 9 },
  ],
  salinity: [
    { pattern: /^(ppt|psu|‰|g\/l|g\/kg)$/i, toBaseUnit: getSameValue },
    { pattern: /^%$/, toBaseUnit: (value) => value * 10 },
  ],
};

type AmmoniaEstimate =
  | { kind: 'estimate'; value: number; inputs: ReadingState[] }
  | { kind: 'missingReadings'; parameters: WaterParameter[] }
  | { kind: 'unknownUnit'; parameter: WaterParameter };

/** Returns the share of total ammonia nitrogen that is un-ionised, from 0 to 1. */
export function computeUnionisedFraction(ph: number, temperatureC: number, salinityPpt: number) {
  const ionicStrength = (19.973 * salinityPpt) / (1000 - 1.2005109 * salinityPpt);
  const pKa =
    0.0901821 +
    2729.92 / (temperatureC + 273.2) +
    (0.1552 - 0.0003142 * temperatureC) * ionicStrength;
  return 1 / (1 + 10 ** (pKa - ph));
}

/**
 * Estimates a system's un-ionised ammonia nitrogen in mg/L from its readings of the last 24 hours.
 * Returns undefined when the farm does not track all four inputs.
 */
export function estimateAmmonia(
  parameters: WaterParameter[],
  { readings }: SystemState,
): AmmoniaEstimate | undefined {
  const inputs: ReadingState[] = [];
  const missingParameters: WaterParameter[] = [];
  const values = { total_ammonia: 0, ph: 0, temperature: 0, salinity: 0 };
  let unknownUnitParameter: WaterParameter | undefined;

  for (const type of INPUT_TYPES) {
    const candidates = listActive(parameters).filter((entry) => entry.parameterType === type);
    const [firstCandidate] = candidates;
    if (!firstCandidate) return undefined;

    const convertible = candidates.find((parameter) => findUnitRule(type, parameter));
    const input = findNewestInput(type, readings);
    if (input) {
      inputs.push(input.state);
      values[type] = input.value;
    } else if (convertible) {
      missingParameters.push(convertible);
    } else {
      unknownUnitParameter = firstCandidate;
    }
  }

  if (unknownUnitParameter) return { kind: 'unknownUnit', parameter: unknownUnitParameter };
  if (missingParameters.length > 0) {
    return { kind: 'missingReadings', parameters: missingParameters };
  }
  const fraction = computeUnionisedFraction(values.ph, values.temperature, values.salinity);
  const value = Number((values.total_ammonia * fraction).toFixed(UNIONISED_AMMONIA.decimals));
  return { kind: 'estimate', value, inputs };
}

function findNewestInput(type: InputType, readings: ReadingState[]) {
  const inputs = sortNewestFirst(readings).flatMap((state) => {
    const isUsable = state.parameter.parameterType === type && !state.isOld;
    const rule = isUsable && findUnitRule(type, state.parameter);
    return rule ? { state, value: rule.toBaseUnit(state.reading.value) } : [];
  });
  return inputs[0];
}

function findUnitRule(type: InputType, { unit }: WaterParameter): UnitRule | undefined {
  return UNIT_RULES[type].find(({ pattern }) => pattern.test(unit.replace(/\s/g, '')));
}
