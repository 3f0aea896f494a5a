/** Input limits of the API. limits.test.ts compares them with server/openapi.yaml. */
export const LIMITS = {
  batchItemCount: 500,
  boxCreationCount: 200,
  boxSelectionCount: 500,
  columnCount: 50,
  symptomCount: 100,
  timeLimitMinutes: 43_200,
  weightG: 20_000,
  parameterValue: 1_000_000_000,

  causeLength: 60,
  displayNameLength: 60,
  doseLength: 120,
  emailLength: 254,
  farmNameLength: 60,
  gradeLength: 30,
  issueTitleLength: 120,
  lotLength: 60,
  noteLength: 2000,
  parameterNameLength: 40,
  rowNameLength: 30,
  statusNameLength: 24,
  symptomLength: 60,
  systemNameLength: 40,
  treatmentActionLength: 200,
  unitLength: 20,
} as const;

export const GRAM_DECIMAL_COUNT = 1;
export const MIN_WEIGHT_G = 0.1;
