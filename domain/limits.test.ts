/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { LIMITS } from './limits';

const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;

const constraintByLimit = {
  batchItemCount: 'ActivityBatch.items.maxItems',
  boxCreationCount: 'BoxCreation.boxCount.maximum',
  boxSelectionCount: 'BoxMove.boxIds.maxItems',
  columnCount: 'RowInput.columnCount.maximum',
  symptomCount: 'SymptomList.symptoms.maxItems',
  timeLimitMinutes: 'CrabStatusInput.timeLimitMinutes.maximum',
  weightG: 'StockingItem.weightG.maximum',
  parameterValue: 'WaterParameterInput.validMax.maximum',
  causeLength: 'CrabRemovalItem.cause.maxLength',
  displayNameLength: 'UserUpdate.displayName.maxLength',
  doseLength: 'TreatmentItem.dose.maxLength',
  emailLength: 'SignUpRequest.email.maxLength',
  farmNameLength: 'FarmInput.name.maxLength',
  gradeLength: 'CrabRemovalItem.grade.maxLength',
  issueTitleLength: 'IssueItem.title.maxLength',
  lotLength: 'StockingItem.lot.maxLength',
  noteLength: 'ActivityItem.text.maxLength',
  parameterNameLength: 'WaterParameterInput.name.maxLength',
  rowNameLength: 'RowInput.name.maxLength',
  statusNameLength: 'CrabStatusInput.name.maxLength',
  symptomLength: 'IssueItem.symptom.maxLength',
  systemNameLength: 'WaterSystemInput.name.maxLength',
  treatmentActionLength: 'TreatmentItem.action.maxLength',
  unitLength: 'WaterParameterInput.unit.maxLength',
};

it.each(Object.entries(LIMITS))('%s equals its constraint in openapi.yaml', (name, actual) => {
  const [schema = '', property = '', keyword = ''] =
    constraintByLimit[name as keyof typeof LIMITS].split('.');

  expect(actual).toBe(schemas[schema].properties[property][keyword]);
});
