import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { fillField, pressButton } from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';

function queryNewTagButton() {
  return screen.queryByRole('button', { name: 'New tag' });
}

async function performEscapeGesture(): Promise<void> {
  await fireEvent(screen.getByLabelText('New tag'), 'accessibilityEscape');
}

beforeEach(async () => {
  await renderApp(createTestServices());
  await pressButton('Tags');
  await pressButton('New tag');
  await screen.findByLabelText('Name');
});

afterEach(() => jest.restoreAllMocks());

it('hides the screen beneath it from screen readers', () => {
  expect(queryNewTagButton()).toBeNull();
});

it("closes on VoiceOver's escape gesture", async () => {
  await performEscapeGesture();
  await waitFor(() => expect(queryNewTagButton()).not.toBeNull());
});

it('ignores the escape gesture while it holds unsaved text', async () => {
  await fillField('Name', 'Corner');
  await performEscapeGesture();
  expect(queryNewTagButton()).toBeNull();
});

it('closes on a press of its backdrop', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(queryNewTagButton()).not.toBeNull());
});

it('dismisses the keyboard when it closes', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await pressButton('Cancel');
  expect(dismissSpy).toHaveBeenCalled();
});

it("announces a field's error", async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await pressButton('Save');
  expect(announceSpy).toHaveBeenLastCalledWith('Give the tag a name.');
});
