import { ErrorState } from '@/components/ErrorState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';

type Props = { title: string; message: string; onRetry(): void };

export function FailureScreen(props: Props) {
  return (
    <ScreenFrame>
      <ScrollBody>
        <ErrorState {...props} />
      </ScrollBody>
    </ScreenFrame>
  );
}
