import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs `action` and the promise callbacks that follow it, such as form validation, inside `act`. */
async function runInAct(action: () => void): Promise<void> {
  await act(() => Promise.resolve(action()));
}

/** Waits for an enabled control and presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await runInAct(() => fireEvent.press(controls.at(-1)!));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runInAct(() => fireEvent.changeText(field, text));
}
