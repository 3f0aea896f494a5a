import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button called `name`, which is the one in an open dialog or sheet. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

export async function chooseOption(name: string | RegExp) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

export async function toggleSwitch(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('switch', { name })));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
