import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { ActionButton } from './ActionButton';
import { ActionSheet } from './ActionSheet';
import { useConfirm } from './ConfirmProvider';
import { useToast } from './ToastProvider';
import type { Toast } from './ToastView';

function ToastTrigger({ toast }: { toast: Toast }) {
  const showToast = useToast();
  return <ActionButton label="Show" onPress={() => showToast(toast)} />;
}

function ConfirmTrigger({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  return (
    <ActionButton
      label="Ask"
      onPress={() => confirm({ title: 'Delete row A?', confirmLabel: 'Delete' }).then(onResult)}
    />
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.useRealTimers());

describe('useConfirm', () => {
  it.each([
    { buttonName: 'Delete', expected: true },
    { buttonName: 'Cancel', expected: false },
  ])('resolves to $expected after $buttonName', async ({ buttonName, expected }) => {
    const onResult = jest.fn();
    renderComponent(<ConfirmTrigger onResult={onResult} />);
    await pressButton('Ask');

    await pressButton(buttonName);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
    expect(screen.queryByText('Delete row A?')).toBeNull();
  });
});

describe('modals on iOS', () => {
  it('presents no second modal for a confirmation over a sheet', async () => {
    renderComponent(
      <ActionSheet isOpen title="A-003" onClose={jest.fn()}>
        <ConfirmTrigger onResult={jest.fn()} />
      </ActionSheet>,
    );

    await pressButton('Ask');

    expect(screen.getByText('Delete row A?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('presents a sheet only after the one that it replaces is dismissed', async () => {
    const buildSheet = (title: string) => (
      <ActionSheet key={title} isOpen title={title} onClose={jest.fn()} />
    );
    renderComponent(buildSheet('Menu'));

    screen.rerender(buildSheet('Stock a crab'));

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    expect(await screen.findByText('Stock a crab')).toBeOnTheScreen();
  });
});

describe('useToast', () => {
  it('hides the toast after 3 seconds', () => {
    jest.useFakeTimers();
    renderComponent(<ToastTrigger toast={{ message: 'Saved' }} />);
    fireEvent.press(screen.getByRole('button', { name: 'Show' }));
    const toastText = screen.getByText('Saved');

    act(() => jest.advanceTimersByTime(3000));

    expect(toastText).not.toBeOnTheScreen();
  });

  it('shows one toast while a sheet is open', async () => {
    renderComponent(
      <ActionSheet isOpen title="A-003" onClose={jest.fn()}>
        <ToastTrigger toast={{ message: 'Saved' }} />
      </ActionSheet>,
    );

    await pressButton('Show');

    expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
  });
});
