import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { ScrollBody } from '@/components/ScrollBody';

export function SettingsScreen() {
  return (
    <TabScreenFrame>
      <ScrollBody>
        <OwnerSettingNotice />
      </ScrollBody>
    </TabScreenFrame>
  );
}
