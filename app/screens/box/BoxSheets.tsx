import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTIVITY_TYPES, ActivitySheet } from '@/app/shared/crabForms/ActivitySheet';
import { StatusSheet } from '@/app/shared/crabForms/StatusSheet';
import { ActionSheet } from '@/components/ActionSheet';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import type { Box } from '@/types/api';

import { BoxCrabList } from './BoxCrabList';
import { QrCodeSheet } from './QrCodeSheet';
import { RemovalSheet } from './RemovalSheet';
import { StockingSheet } from './StockingSheet';
import type { BoxSheet } from './useBoxSheet';

type Props = { box: Box; sheet: BoxSheet };

export function BoxSheets({ box, sheet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, targetBox, open, close } = sheet;
  const { crab } = box;

  function openCrabRecord(crabId: string) {
    close();
    navigation.navigate('CrabRecord', { crabId });
  }

  function openTransfer() {
    close();
    navigation.navigate('Transfer', { boxId: box.id });
  }

  function openLabels() {
    close();
    navigation.navigate('Labels', { boxIds: [box.id] });
  }

  return (
    <>
      {/* The key discards what was typed for the box's previous crab. */}
      <Fragment key={targetBox.crab?.id}>
        <StatusSheet boxes={[targetBox]} isOpen={name === 'status'} onClose={close} />
        <ActivitySheet
          boxes={[targetBox]}
          type={ACTIVITY_TYPES.find((type) => type === name)}
          onClose={close}
        />
        {targetBox.crab && (
          <RemovalSheet
            box={targetBox}
            crab={targetBox.crab}
            isOpen={name === 'removal'}
            onTransfer={openTransfer}
            onClose={close}
          />
        )}
      </Fragment>
      <StockingSheet
        box={box}
        isOpen={name === 'stocking' || name === 'stockingAfterScan'}
        subtitle={name === 'stockingAfterScan' ? t('box.stocking.emptyHint') : undefined}
        onClose={close}
      />
      <QrCodeSheet box={box} isOpen={name === 'qrCode'} onPrintLabel={openLabels} onClose={close} />
      <ActionSheet isOpen={name === 'menu'} onClose={close} title={box.code}>
        <View>
          {crab && (
            <>
              <ListRow
                title={t('box.actions.crabRecord')}
                subtitle={t('box.actions.crabRecordHint')}
                leading={<IconCircle icon="chart-line" />}
                onPress={() => openCrabRecord(crab.id)}
              />
              <ListRow
                title={t('box.actions.transfer')}
                leading={<IconCircle icon="export" />}
                onPress={openTransfer}
              />
            </>
          )}
          <ListRow
            title={t('box.actions.stockCrab')}
            leading={<IconCircle icon="plus" />}
            onPress={() => open('stocking')}
          />
          <ListRow
            variant="plain"
            title={t('box.actions.pastCrabs')}
            leading={<IconCircle icon="history" />}
            onPress={() => open('pastCrabs')}
          />
        </View>
      </ActionSheet>
      <ActionSheet
        isOpen={name === 'pastCrabs'}
        onClose={close}
        title={t('box.actions.pastCrabs')}
        subtitle={box.code}
      >
        <BoxCrabList boxId={box.id} onPressCrab={openCrabRecord} />
      </ActionSheet>
    </>
  );
}
