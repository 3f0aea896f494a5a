import type { ComponentProps } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';

import { FarmAppBar } from './FarmAppBar';
import { SyncBanner } from './SyncBanner';

type Props = Omit<ComponentProps<typeof ScreenFrame>, 'header' | 'banner'>;

export function TabScreenFrame(props: Props) {
  return <ScreenFrame header={<FarmAppBar />} banner={<SyncBanner />} {...props} />;
}
