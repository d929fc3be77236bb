import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

export async function pressControl(
  role: 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function performAccessibilityAction(
  element: TestInstance,
  actionName: string,
): Promise<unknown> {
  return fireEvent(element, 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Adjusts a slider by one step, as a screen reader does. */
export async function adjustSlider(
  name: string,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  await performAccessibilityAction(
    await screen.findByRole('slider', { name }),
    actionName,
  );
}

export async function expectText(text: string | RegExp): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
