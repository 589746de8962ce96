import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control named `name` and presses it. Of several, the last is the one in a sheet. */
export async function pressControl(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  if (control) await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
