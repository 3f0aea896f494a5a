import { makeStyles } from '@rneui/themed';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { SetupStepCard } from '@/app/shared/setup/SetupStepCard';
import { useSetupStep } from '@/app/shared/setup/useSetupStep';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SquareButton } from '@/components/SquareButton';
import { useContentWidth } from '@/components/useContentWidth';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import { useFarmValue } from '@/context/useFarmValue';
import { findById } from '@/domain/farmState';
import { DEFAULT_LABEL_FORMAT, getSheetGeometry, type Label } from '@/domain/layout/labelSheet';
import { splitIntoChunks } from '@/domain/splitIntoChunks';
import { joinParts } from '@/locales/joinParts';
import type { Row } from '@/types/api';

import { LabelOptions } from './LabelOptions';
import { LabelPage } from './LabelPage';
import { LabelProgress } from './LabelProgress';
import { PageStepper } from './PageStepper';
import { useLabelJob } from './useLabelJob';

type Props = {
  labels: Label[];
  rows: Row[];
  rowId: string | undefined;
  onChangeRow(rowId: string): void;
  onPickBoxes(): void;
};

export function LabelPreview({ labels, ...scopeProps }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useContentWidth();
  const { farm } = useFarm();
  const { printer, sharing } = useServices().device;
  const { runAction, isRunning } = useAction();
  const { step, closeStep } = useSetupStep();
  const format = useFarmValue('labelFormat', DEFAULT_LABEL_FORMAT);
  const geometry = useMemo(() => getSheetGeometry(format.value), [format.value]);
  const { buildJob, cancelJob, doneCount } = useLabelJob(labels, geometry);
  const pageRef = useRef<View>(null);
  const [chosenPageIndex, setPageIndex] = useState(0);
  const [hasExported, setHasExported] = useState(false);

  const pages = splitIntoChunks(labels, geometry.labelsPerPage);
  const pageIndex = Math.min(chosenPageIndex, pages.length - 1);
  const rowName = findById(scopeProps.rows, scopeProps.rowId)?.name;
  const fileName = [t('labels.title'), farm.name, rowName].filter(Boolean).join(' ');

  async function exportLabels(target: 'printer' | 'pdf' | 'image') {
    if (target === 'image') {
      if (!pageRef.current) return;
      await sharing.shareViewImage(pageRef.current, `${fileName} ${pageIndex + 1}.png`);
    } else {
      const job = await buildJob();
      if (!job) return;
      await (target === 'pdf' ? printer.sharePdf(job, `${fileName}.pdf`) : printer.print(job));
    }
    setHasExported(true);
    closeStep('labels');
  }

  const footer =
    doneCount !== undefined && pages.length > 1 ? (
      <ActionBar>
        <LabelProgress doneCount={doneCount} labelCount={labels.length} onCancel={cancelJob} />
      </ActionBar>
    ) : (
      <ActionBar>
        <ActionButton
          variant="secondary"
          icon="image-outline"
          label={t('labels.shareImage')}
          disabled={isRunning}
          onPress={() => runAction(() => exportLabels('image'))}
        />
        <ActionButton
          icon="file-pdf-box"
          label={t('labels.sharePdf')}
          isLoading={isRunning}
          onPress={() => runAction(() => exportLabels('pdf'))}
        />
      </ActionBar>
    );
  const counts = [
    t('labels.labelCount', { count: labels.length }),
    t('labels.pageCount', { count: pages.length }),
  ];

  if (format.isLoading) return <StackScreenFrame title={t('labels.title')} background="field" />;

  return (
    <StackScreenFrame
      title={t('labels.title')}
      subtitle={joinParts(counts)}
      background="field"
      actions={
        <SquareButton
          variant="tinted"
          icon="printer-outline"
          label={t('labels.print')}
          disabled={isRunning}
          onPress={() => runAction(() => exportLabels('printer'))}
        />
      }
      footer={footer}
    >
      <ScrollBody>
        {hasExported && step && <SetupStepCard step={step} onSkip={() => closeStep(step)} />}
        <LabelOptions
          {...scopeProps}
          labelCount={labels.length}
          format={format.value}
          disabled={isRunning}
          onChangeFormat={format.setValue}
        />
        <View
          accessible
          role="img"
          aria-label={t('labels.pagePreview', { pageNumber: pageIndex + 1 })}
          style={styles.paper}
        >
          <LabelPage
            ref={pageRef}
            labels={pages[pageIndex] ?? []}
            geometry={geometry}
            width={width}
          />
        </View>
        {pages.length > 1 && (
          <PageStepper pageIndex={pageIndex} pageCount={pages.length} onChange={setPageIndex} />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: { boxShadow: `0 2px 10px ${colors.shadow}` },
}));
