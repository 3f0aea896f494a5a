import { object } from 'yup';

import { buildDateSchema } from '@/app/forms/buildDateSchema';
import { buildOptionalTextSchema, toOptionalText } from '@/app/forms/fieldSchemas';
import { getNoon } from '@/domain/farmTime';
import { LIMITS } from '@/domain/limits';
import type { Formatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { Severity } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

export const INITIAL_ISSUE_VALUES = {
  symptom: '',
  title: '',
  severity: 'medium' as Severity,
  startedAt: '',
  action: '',
  dose: '',
};

export function buildIssueSchema(getToday: () => string) {
  return object({
    symptom: buildOptionalTextSchema(LIMITS.symptomLength),
    title: buildOptionalTextSchema(LIMITS.issueTitleLength).when('symptom', {
      is: (symptom?: string) => !symptom,
      then: (schema) => schema.required(() => i18n.t('issues.fields.titleRequired')),
    }),
    startedAt: buildDateSchema(getToday),
    action: buildOptionalTextSchema(LIMITS.treatmentActionLength).when('dose', {
      is: Boolean,
      then: (schema) => schema.required(() => i18n.t('issues.fields.actionRequired')),
    }),
    dose: buildOptionalTextSchema(LIMITS.doseLength),
  });
}

/** Validates the date of a treatment or resolution of an issue that started on `startedAt`. */
export function buildIssueDateSchema(startedAt: string, { getToday, formatDate }: Formatter) {
  const message = i18n.t('issues.beforeStart', { date: formatDate(startedAt) });
  return buildDateSchema(getToday, { date: startedAt, message });
}

type IssueContext = { issueId: string; boxId: string; crabId: string; today: string };

/** Returns the issue, followed by its first treatment when the form has one. */
export function buildIssueDrafts(
  values: typeof INITIAL_ISSUE_VALUES,
  { issueId, boxId, crabId, today }: IssueContext,
): ItemDraft[] {
  const fields = {
    title: values.title.trim() || values.symptom.trim(),
    symptom: toOptionalText(values.symptom),
    severity: values.severity,
    startedAt: values.startedAt || today,
  };
  const issueDraft: ItemDraft = {
    kind: 'issue',
    id: issueId,
    boxId,
    payload: { ...fields, crabId },
  };
  const action = toOptionalText(values.action);
  if (!action) return [issueDraft];

  const parentIssue = { crabId, issue: { ...fields, id: issueId, treatmentCount: 0 } };
  const payload = { issueId, action, dose: toOptionalText(values.dose) };
  return [issueDraft, { kind: 'treatment', boxId, parentIssue, payload }];
}

/** A treatment of an earlier day is timed at noon. Undefined stands for the time of the save. */
export function getTreatmentTime(date: string, today: string, timeZone: string) {
  if (!date || date === today) return undefined;
  return getNoon(date, timeZone).toISOString();
}
