import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { useAccount, useSession } from '@/context/SessionProvider';

export function FarmPickerScreen() {
  const { t } = useTranslation();
  const { openFarm } = useSession();
  const { farms } = useAccount();
  const { runAction } = useAction();

  return (
    <StackScreenFrame title={t('farms.pickerTitle')}>
      <ScrollBody>
        {farms?.map((farm) => (
          <ListRow
            key={farm.id}
            title={farm.name}
            onPress={() => runAction(() => openFarm(farm.id))}
          />
        ))}
      </ScrollBody>
    </StackScreenFrame>
  );
}
