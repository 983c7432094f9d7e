import { screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

/** Replaces the text of the field that has `label`. */
export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
