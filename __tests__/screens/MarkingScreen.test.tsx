import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { updateSettings } from '../../src/settings/store';
import {
  fillField,
  performAccessibilityAction,
  pressButton,
} from '../../test/controls';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { readAllMarks, readAllSessions } from '../../test/readDatabase';
import { renderApp } from '../../test/renderApp';
import { seedSession } from '../../test/seedSession';
import { startPhoneSession } from '../../test/sessionScreens';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function tapAfterOneSecond(name: string | RegExp): Promise<void> {
  services.clock.advanceTime(1000);
  await pressButton(name);
}

async function resumeSession(markCount: number): Promise<void> {
  const marks = Array.from({ length: markCount }, (_, index) =>
    createMarkFixture({ offsetMs: index * 1000 }),
  );
  await seedSession(services, marks, {
    source: 'phone',
    state: 'recording',
    endedAt: null,
  });
  await renderApp(services);
  await pressButton('Keep marking');
  await screen.findByText(
    `Recording · ${markCount.toLocaleString('en')} marks`,
  );
}

it('stores no session until Start is pressed', async () => {
  await renderApp(services);
  await pressButton('New Session');
  await screen.findByRole('button', { name: 'Start' });
  expect(await readAllSessions(services)).toEqual([]);
});

describe('while recording', () => {
  beforeEach(async () => {
    await renderApp(services);
    await startPhoneSession();
  });

  it('marks once, at touch-down, however long the press lasts', async () => {
    services.clock.advanceTime(1000);
    await fireEvent(getButton('Mark'), 'pressIn');
    services.clock.advanceTime(3000);
    await fireEvent.press(getButton('Mark'));
    await screen.findByText('Recording · 1 mark');
    expect(await readAllMarks(services)).toMatchObject([{ offsetMs: 1000 }]);
  });

  it('marks on an activation without a touch-down', async () => {
    await fireEvent.press(getButton('Mark'));
    expect(await screen.findByText('Recording · 1 mark')).toBeOnTheScreen();
  });

  it('marks on an activation that follows a cancelled touch', async () => {
    await fireEvent(getButton('Mark'), 'pressIn');
    await fireEvent(getButton('Mark'), 'touchCancel');
    services.clock.advanceTime(1000);
    await fireEvent.press(getButton('Mark'));
    expect(await screen.findByText('Recording · 2 marks')).toBeOnTheScreen();
  });

  it('does not render Home beneath it for a tap', async () => {
    await tapAfterOneSecond('Mark');
    await screen.findByText('Recording · 1 mark');
    expect(
      screen.queryByText('1 mark', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('leaves Home with the current count', async () => {
    await tapAfterOneSecond('Mark');
    await screen.findByText('Recording · 1 mark');
    await pressButton('Keep recording and go back');
    expect(screen.getByText('1 mark')).toBeOnTheScreen();
  });

  it('counts the marks of each tag on its button', async () => {
    await tapAfterOneSecond(/^Goal,/);
    await tapAfterOneSecond(/^Goal,/);
    await screen.findByRole('button', { name: 'Goal, 2 marks' });
    expect(getButton('Save, 0 marks')).toBeEnabled();
  });

  describe('with more tags than fit', () => {
    beforeEach(async () => {
      const grid = screen.getByTestId('tag-grid');
      const layout = { height: 100 };
      await fireEvent(grid, 'layout', { nativeEvent: { layout } });
      await fireEvent(grid, 'contentSizeChange', 300, 400);
    });

    it('does not mark for a touch that turns into a scroll', async () => {
      await fireEvent(getButton(/^Goal,/), 'pressIn');
      await fireEvent(getButton(/^Goal,/), 'pressOut');
      expect(await readAllMarks(services)).toEqual([]);
    });

    it('marks for a tap', async () => {
      await tapAfterOneSecond(/^Goal,/);
      await screen.findByText('Recording · 1 mark');
      expect(await readAllMarks(services)).toMatchObject([
        { tagId: 'tag-goal' },
      ]);
    });

    it('gives the mark the time of the touch-down', async () => {
      services.clock.advanceTime(1000);
      await fireEvent(getButton(/^Goal,/), 'pressIn');
      services.clock.advanceTime(3000);
      await fireEvent.press(getButton(/^Goal,/));
      await screen.findByText('Recording · 1 mark');
      expect(await readAllMarks(services)).toMatchObject([{ offsetMs: 1000 }]);
    });
  });

  it.each([
    [true, [['mark']]],
    [false, []],
  ])('honors the haptics setting %s', async (haptics, expectedCalls) => {
    await services.database.write(transaction =>
      updateSettings(transaction, { haptics }),
    );
    await tapAfterOneSecond('Mark');
    await screen.findByText('Marked');
    expect(services.haptics.playHaptic.mock.calls).toEqual(expectedCalls);
  });

  it('removes only the latest mark on Undo', async () => {
    await tapAfterOneSecond('Mark');
    await tapAfterOneSecond('Mark');
    await screen.findByText('00:02.0');
    await pressButton('Undo');
    await screen.findByText('Last mark at 00:01.0');
    expect(await readAllMarks(services)).toMatchObject([{ offsetMs: 1000 }]);
  });

  it('adds a note to the latest mark', async () => {
    await tapAfterOneSecond('Mark');
    await pressButton('Add note');
    await fillField('Note', 'Backheel');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Edit note' });
    expect(await readAllMarks(services)).toMatchObject([{ note: 'Backheel' }]);
  });

  it('stores a failed tap at its original time on Retry', async () => {
    services.keyValueStore.failNextCall('setMany');
    await tapAfterOneSecond('Mark');
    await screen.findByText('1 mark not saved');
    await tapAfterOneSecond('Retry');
    await screen.findByText('Marked');
    expect(await readAllMarks(services)).toMatchObject([{ offsetMs: 1000 }]);
  });

  it('keeps the screen awake until the screen is left', async () => {
    expect(services.keepAwake.lockCount).toBe(1);
    await pressButton('Keep recording and go back');
    await screen.findByText('Recording on this phone');
    expect(services.keepAwake.lockCount).toBe(0);
  });

  it('keeps recording after a hold that is released early', async () => {
    await userEvent.longPress(getButton('Hold to end'), { duration: 600 });
    await new Promise(resolve => setTimeout(resolve, 1200));
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  it('keeps recording after a complete hold that is cancelled', async () => {
    await fireEvent(getButton('Hold to end'), 'pressIn');
    await screen.findByText('Release to end', {}, { timeout: 5000 });
    await fireEvent(getButton('Hold to end'), 'pressOut');
    await screen.findByText('Hold to end');
    expect(await readAllSessions(services)).toMatchObject([
      { state: 'recording' },
    ]);
  });

  it("opens the session's detail after the screen reader's End action", async () => {
    await performAccessibilityAction(getButton('Hold to end'), 'end');
    await screen.findByRole('button', { name: 'Make a reel' });
    expect(await readAllSessions(services)).toMatchObject([{ state: 'ended' }]);
  });
});

it('refuses mark 2,001 with a message and the refusal haptic', async () => {
  await resumeSession(2000);
  await tapAfterOneSecond('Mark');
  await waitFor(() =>
    expect(services.haptics.playHaptic.mock.calls).toEqual([['refusal']]),
  );
  expect(screen.getByText('Session full at 2,000 marks')).toBeOnTheScreen();
});

it('reads only the last page of marks for a tap', async () => {
  await resumeSession(520);
  services.keyValueStore.calls.length = 0;
  await tapAfterOneSecond('Mark');
  await screen.findByText('Recording · 521 marks');
  const pageKeys = services.keyValueStore.calls
    .flatMap(({ keys }) => keys)
    .filter(key => key.startsWith('markPage/'));
  expect(new Set(pageKeys).size).toBe(1);
});
