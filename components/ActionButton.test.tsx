import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { ActionButton } from './ActionButton';

describe('ActionButton', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    renderComponent(<ActionButton label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    renderComponent(<ActionButton label="Save" isLoading onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
