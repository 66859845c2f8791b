import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs `action` and the promise callbacks that follow it, such as form validation, inside `act`. */
async function runInAct(action: () => void): Promise<void> {
  await act(() => Promise.resolve(action()));
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await runInAct(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await runInAct(() => fireEvent.changeText(field, text));
}
