import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';

import { SyncBanner } from './SyncBanner';

type Props = Omit<ComponentProps<typeof ScreenFrame>, 'header'> & {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Replaces leaving the screen, for a step within it. */
  onBack?(): void;
};

/** The frame of a pushed screen for a signed-in user. */
export function StackScreenFrame({ title, subtitle, actions, onBack, ...frameProps }: Props) {
  const navigation = useNavigation();
  const goBack = navigation.canGoBack() ? navigation.goBack : undefined;

  return (
    <ScreenFrame
      header={
        <ScreenTitleBar
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={onBack ?? goBack}
        />
      }
      banner={<SyncBanner />}
      {...frameProps}
    />
  );
}
