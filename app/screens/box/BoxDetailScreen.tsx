import { useTranslation } from 'react-i18next';

import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { UnavailableScreen } from '@/app/shell/UnavailableScreen';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { SquareButton } from '@/components/SquareButton';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { Box } from '@/types/api';
import type { ScreenProps, StackParams } from '@/types/navigation';

import { BoxSheets } from './BoxSheets';
import { BoxWaterRow } from './BoxWaterRow';
import { CurrentCrabSection } from './CurrentCrabSection';
import { EmptyBoxCard } from './EmptyBoxCard';
import { TimelineList } from './TimelineList';
import { useBoxSheet } from './useBoxSheet';

export function BoxDetailScreen({ route: { params } }: ScreenProps<'BoxDetail'>) {
  const { t } = useTranslation();
  const box = useFarm().boxesById.get(params.boxId);

  if (box) return <BoxDetail key={box.id} box={box} params={params} />;
  return (
    <UnavailableScreen
      screenTitle={t('box.title')}
      title={t('box.deletedTitle')}
      text={t('box.deletedText')}
    />
  );
}

type BoxDetailProps = { box: Box; params: StackParams['BoxDetail'] };

function BoxDetail({ box, params }: BoxDetailProps) {
  const { t } = useTranslation();
  const row = findById(useFarm().rows, box.rowId);
  const sheet = useBoxSheet(box, params);
  const { crab } = box;
  const waterRow = !!row?.waterSystemId && <BoxWaterRow systemId={row.waterSystemId} />;

  const actions = (
    <>
      <SquareButton
        icon="qrcode"
        label={t('box.actions.showQrCode')}
        onPress={() => sheet.open('qrCode')}
      />
      <SquareButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={() => sheet.open('menu')}
      />
    </>
  );
  const footer = (
    <ActionBar>
      <ActionButton
        variant="secondary"
        label={t(crab ? 'box.actions.removeCrab' : 'box.actions.addNote')}
        onPress={() => sheet.open(crab ? 'removal' : 'note')}
      />
      <ActionButton
        label={t(crab ? 'box.actions.changeStatus' : 'box.actions.stockCrab')}
        onPress={() => sheet.open(crab ? 'status' : 'stocking')}
      />
    </ActionBar>
  );

  return (
    <StackScreenFrame
      title={box.code}
      subtitle={t('box.location', { rowName: row?.name, position: box.position })}
      actions={actions}
      footer={footer}
    >
      <TimelineList boxId={box.id} crabId={crab?.id}>
        {crab ? (
          <CurrentCrabSection boxId={box.id} crab={crab} onLogActivity={sheet.open}>
            {waterRow}
          </CurrentCrabSection>
        ) : (
          <>
            <EmptyBoxCard />
            {waterRow}
          </>
        )}
      </TimelineList>
      <BoxSheets box={box} sheet={sheet} />
    </StackScreenFrame>
  );
}
