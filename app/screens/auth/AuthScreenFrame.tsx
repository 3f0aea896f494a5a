import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollBody } from '@/components/ScrollBody';

type Props = { title: string; footer: ReactNode; children: ReactNode };

/** The frame of a pushed screen for a user who is not signed in. */
export function AuthScreenFrame({ title, footer, children }: Props) {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      header={<ScreenTitleBar title={title} onBack={navigation.goBack} />}
      footer={footer}
    >
      <ScrollBody>{children}</ScrollBody>
    </ScreenFrame>
  );
}
