import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button named `name` and presses it. Of several, the last is the one in a sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (button) fireEvent.press(button);
}
