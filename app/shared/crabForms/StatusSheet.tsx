import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildOptionalTextSchema, toOptionalText } from '@/app/forms/fieldSchemas';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFarm } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';
import { LIMITS } from '@/domain/limits';
import type { Box, CrabStatus } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

import { formatBoxSubject } from './formatBoxSubject';
import { NoteField } from './NoteField';
import { StatusChoice } from './StatusChoice';

const schema = object({ note: buildOptionalTextSchema(LIMITS.noteLength) });

type Props = {
  /** Empty boxes are left out. */
  boxes: Box[];
  isOpen: boolean;
  onClose(): void;
  /** Called after `onClose` when the status was saved. */
  onSaved?(): void;
};

/** Saves a status for the crabs of `boxes` with one tap. Keep it mounted while it is closed. */
export function StatusSheet({ boxes, isOpen, onClose, onSaved }: Props) {
  const { t } = useTranslation();
  const { statuses } = useFarm();
  const saveItems = useSaveItems();
  const chosenStatus = useRef<CrabStatus>(undefined);
  const crabs = boxes.flatMap(({ id, crab }) => (crab ? [{ ...crab, boxId: id }] : []));
  const subject = formatBoxSubject(boxes, crabs.length);

  const { formik, formError, submit } = useForm({
    initialValues: { note: '' },
    schema,
    async onSubmit(values, { resetForm }) {
      const status = chosenStatus.current;
      if (!status) return;
      const fields = { statusId: status.id, note: toOptionalText(values.note) };
      const drafts = crabs.map(({ id, boxId }): ItemDraft => ({
        kind: 'statusEvent',
        boxId,
        payload: { ...fields, crabId: id },
      }));
      if (!(await saveItems(drafts, t('box.status.saved', { subject, status: status.name }))))
        return;
      resetForm();
      onClose();
      onSaved?.();
    },
  });

  function saveStatus(status: CrabStatus) {
    chosenStatus.current = status;
    submit();
  }

  return (
    <ActionSheet isOpen={isOpen} onClose={onClose} title={subject} subtitle={t('box.status.hint')}>
      {crabs.length === 0 ? (
        <InlineNotice message={t('box.activity.noCrabs')} />
      ) : (
        <FormikProvider value={formik}>
          <NoteField />
          {!!formError && <InlineNotice tone="danger" message={formError} />}
          {listActive(statuses).map((status) => (
            <StatusChoice
              key={status.id}
              status={status}
              isCurrent={crabs.every(({ statusId }) => statusId === status.id)}
              onPress={() => saveStatus(status)}
            />
          ))}
        </FormikProvider>
      )}
    </ActionSheet>
  );
}
