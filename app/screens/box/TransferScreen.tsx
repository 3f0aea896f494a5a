import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { buildOptionalTextSchema, toOptionalText } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { EmptyBoxPicker } from '@/app/shared/boxPicker/EmptyBoxPicker';
import { NoteField } from '@/app/shared/crabForms/NoteField';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { UnavailableScreen } from '@/app/shell/UnavailableScreen';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFarm } from '@/context/FarmProvider';
import { LIMITS } from '@/domain/limits';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import type { ItemDraft } from '@/types/queue';

const schema = object({ note: buildOptionalTextSchema(LIMITS.noteLength) });

export function TransferScreen({ route }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  // The transfer names the crab that the screen was opened for, never the box's next crab.
  const [source] = useState(useFarm().boxesById.get(route.params.boxId));

  if (source?.crab) return <TransferForm source={source} crabId={source.crab.id} />;
  return (
    <UnavailableScreen
      screenTitle={t('box.actions.transfer')}
      title={t('box.transfer.noCrabTitle')}
      text={t('box.transfer.noCrabText')}
    />
  );
}

type TransferFormProps = { source: Box; crabId: string };

function TransferForm({ source, crabId }: TransferFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Transfer'>['navigation']>();
  const { boxesById } = useFarm();
  const saveItems = useSaveItems();
  const [target, setTarget] = useState<Box>();

  const form = useForm({
    initialValues: { note: '' },
    schema,
    async onSubmit({ note }) {
      if (!target) return;
      const payload = { crabId, toBoxId: target.id, note: toOptionalText(note) };
      const draft: ItemDraft = { kind: 'transfer', boxId: source.id, payload };
      if (!(await saveItems([draft], t('box.transfer.saved', { code: target.code })))) return;
      setTarget(undefined);
      navigation.popTo('BoxDetail', { boxId: target.id });
    },
  });

  /** Another phone can change either box while the sheet is open. */
  function describeConflict({ id, code }: Box): string | undefined {
    if (boxesById.get(source.id)?.crab?.id !== crabId)
      return t('box.crabLeft', { code: source.code });
    if (!boxesById.has(id)) return t('box.deletedTitle');
    return boxesById.get(id)?.crab ? t('box.transfer.occupied', { code }) : undefined;
  }

  const conflict = target && !form.formik.isSubmitting ? describeConflict(target) : undefined;

  return (
    <StackScreenFrame
      title={t('box.transfer.title', { code: source.code })}
      subtitle={t('box.transfer.subtitle')}
    >
      {/* The camera keeps running behind the sheet, and must not change the box being confirmed. */}
      <EmptyBoxPicker onPick={(box) => setTarget((current) => current ?? box)} />
      <ActionSheet
        isOpen={target !== undefined}
        onClose={() => setTarget(undefined)}
        title={t('box.transfer.confirmTitle', { fromCode: source.code, toCode: target?.code })}
        subtitle={t('box.transfer.confirmHint')}
      >
        <FormikProvider value={form.formik}>
          <NoteField />
          {!!conflict && <InlineNotice tone="danger" message={conflict} />}
          <SubmitButton form={form} label={t('box.transfer.submit')} disabled={!!conflict} />
        </FormikProvider>
      </ActionSheet>
    </StackScreenFrame>
  );
}
