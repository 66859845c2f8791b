import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button named `name` and presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1)!);
}
