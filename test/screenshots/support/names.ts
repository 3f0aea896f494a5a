import { LIMITS } from '@/domain/limits';

const TYPICAL_NAMES = {
  owner: 'Owner',
  worker: 'Worker 1',
  farm: 'North Shed',
  row: 'A',
  status: 'Not moving',
  system: 'Quarantine',
  parameter: 'Alkalinity',
  unit: 'mg/L',
  lot: 'January delivery',
  issue: 'Dark spots on the shell',
  symptom: 'Shell spots',
  treatment: 'Freshwater dip',
  dose: '5 minutes',
  cause: 'Failed moult',
};

export type Names = typeof TYPICAL_NAMES;

function padName(name: string, length: number): string {
  return name.padEnd(length, ' beside the western mangrove channel').replace(/ $/, 's');
}

const LONGEST_NAMES: Names = {
  owner: padName(TYPICAL_NAMES.owner, LIMITS.displayNameLength),
  worker: padName(TYPICAL_NAMES.worker, LIMITS.displayNameLength),
  farm: padName(TYPICAL_NAMES.farm, LIMITS.farmNameLength),
  row: padName('Rack', LIMITS.rowNameLength),
  status: padName(TYPICAL_NAMES.status, LIMITS.statusNameLength),
  system: padName(TYPICAL_NAMES.system, LIMITS.systemNameLength),
  parameter: padName(TYPICAL_NAMES.parameter, LIMITS.parameterNameLength),
  unit: padName(TYPICAL_NAMES.unit, LIMITS.unitLength),
  lot: padName(TYPICAL_NAMES.lot, LIMITS.lotLength),
  issue: padName(TYPICAL_NAMES.issue, LIMITS.issueTitleLength),
  symptom: padName(TYPICAL_NAMES.symptom, LIMITS.symptomLength),
  treatment: padName(TYPICAL_NAMES.treatment, LIMITS.treatmentActionLength),
  dose: padName(TYPICAL_NAMES.dose, LIMITS.doseLength),
  cause: padName(TYPICAL_NAMES.cause, LIMITS.causeLength),
};

export const NAME_SETS = { typical: TYPICAL_NAMES, longest: LONGEST_NAMES };
