import { render } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { UiProviders } from '@/components/UiProviders';
import type { DateTimePickerProps } from '@/types/dateTimePicker';

/** Renders `element` under the providers that shared components require. */
export function renderComponent(
  element: ReactElement,
  dateTimePicker: ComponentType<DateTimePickerProps> = () => null,
) {
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <UiProviders scheme="light" dateTimePicker={dateTimePicker}>
        {children}
      </UiProviders>
    );
  }
  return render(element, { wrapper: Wrapper });
}
