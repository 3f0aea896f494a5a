import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { buildOptionalTextSchema, toOptionalText } from '@/app/forms/fieldSchemas';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { InlineNotice } from '@/components/InlineNotice';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';
import { LIMITS } from '@/domain/limits';
import type { Box, CrabStatus } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

import { formatBoxSubject } from './formatBoxSubject';
import { NoteField } from './NoteField';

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

type StatusChoiceProps = { status: CrabStatus; isCurrent: boolean; onPress(): void };

export function StatusChoice({ status, isCurrent, onPress }: StatusChoiceProps) {
  const { t } = useTranslation();
  return (
    <OutlinedCard
      borderColor={status.colour}
      isTinted
      aria-label={isCurrent ? t('box.status.currentLabel', { status: status.name }) : status.name}
      onPress={onPress}
      style={styles.choice}
    >
      <ColorDot color={status.colour} />
      <AppText variant="heading" color="text" style={styles.name}>
        {status.name}
      </AppText>
      {isCurrent && (
        <AppText variant="caption" weight="semibold">
          {t('box.status.current')}
        </AppText>
      )}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
