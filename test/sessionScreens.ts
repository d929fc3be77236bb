import { screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { pressButton, pressControl } from './controls';

const TIMELINE_ROW_NAME = /^[\d:]+\.\d, /;

/** FlashList recycles its cells, so their order on screen is that of their `top`, not of the tree. */
function getCellTop(element: TestInstance | null): number {
  if (element === null) {
    throw new Error('element is not inside a list cell');
  }
  const style = StyleSheet.flatten(
    element.props.style as ViewStyle | undefined,
  );
  return typeof style?.top === 'number'
    ? style.top
    : getCellTop(element.parent);
}

/** The labels of the mounted timeline rows from the top, such as "00:20.0, Goal". */
export function getTimelineLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: TIMELINE_ROW_NAME })
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(row => String(row.props.accessibilityLabel));
}

/** Goes from Home to a recording phone session. */
export async function startPhoneSession(): Promise<void> {
  await pressButton('New Session');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Mark' });
}

export async function selectSessions(...names: RegExp[]): Promise<void> {
  await pressButton('Select');
  for (const name of names) {
    await pressControl('checkbox', name);
  }
}
