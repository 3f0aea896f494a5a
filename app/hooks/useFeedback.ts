import { describeError } from '@/app/forms/describeError';
import { useToast } from '@/components/ToastProvider';
import { useServices } from '@/context/ServicesProvider';

/** Confirms a save or reports a failure, with a toast and a haptic. */
export function useFeedback() {
  const { haptics } = useServices().device;
  const showToast = useToast();

  return {
    showSuccess(message: string) {
      haptics.signalSuccess();
      showToast({ message });
    },

    showFailure(error: unknown) {
      haptics.signalError();
      showToast({ message: describeError(error), tone: 'danger' });
    },
  };
}
