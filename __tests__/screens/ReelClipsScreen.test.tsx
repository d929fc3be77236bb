import { screen, waitFor } from '@testing-library/react-native';
import { writeVideo } from '../../src/videos/store';
import {
  adjustSlider,
  expectText,
  pressButton,
  pressControl,
} from '../../test/controls';
import { createTestServices } from '../../test/createTestServices';
import { getTimestampAt } from '../../test/fixtures/records';
import { createMarksAt } from '../../test/fixtures/reelSource';
import { createVideoRefFixture } from '../../test/fixtures/videoRef';
import { getPlayerProps } from '../../test/previewPlayers';
import { readSeededReel } from '../../test/readDatabase';
import { openClipsStep } from '../../test/reelWizard';

jest.mock('react-native-video', () =>
  jest.requireActual<object>('../../test/fakes/FakeVideo'),
);

function expectContinueDisabled(): void {
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
}

describe('inclusion', () => {
  it('updates the running total when a clip is excluded', async () => {
    await openClipsStep();
    await pressControl('switch', 'Include Save at 00:50');
    await expectText('2 clips · 0:15');
  });

  it('excludes every clip of a tag', async () => {
    await openClipsStep();
    await pressButton('Tags');
    await pressControl('switch', 'Include Goal');
    await expectText('1 clip · 0:08');
  });

  it('disables Continue until a clip is included again', async () => {
    await openClipsStep({ marks: createMarksAt(20) });
    await pressControl('switch', 'Include Untagged at 00:20');
    await expectText('No clips are included');
    expectContinueDisabled();

    await pressButton('Include all');
    await pressButton('Continue');
    await expectText(/Step 5 of 5/);
  });

  it('does not render the other rows again when a clip is excluded', async () => {
    await openClipsStep();
    const getFirstRowProps = () =>
      screen.getByRole('switch', { name: 'Include Goal at 00:20' }).props;
    const propsBeforeEdit = getFirstRowProps();
    await pressControl('switch', 'Include Save at 00:50');
    await expectText('2 clips · 0:15');
    expect(getFirstRowProps()).toBe(propsBeforeEdit);
  });

  it('lists the marks that no video covers', async () => {
    await openClipsStep({ marks: createMarksAt(20, 130) });
    await expectText('Not covered · 1 mark');
    await expectText('02:10.0');
  });

  it('names the video of each clip when the reel has several', async () => {
    const services = createTestServices();
    const secondHalf = createVideoRefFixture({
      id: 'video-2',
      fileName: 'second-half.mp4',
      createdAt: getTimestampAt(120_000),
    });
    await services.database.write(transaction =>
      writeVideo(transaction, secondHalf),
    );
    await openClipsStep({
      services,
      marks: createMarksAt(20, 130),
      reel: { videoRefIds: ['video-1', 'video-2'] },
    });
    expect(
      await screen.findByRole('button', {
        name: /^Untagged at 00:10 in second-half/,
      }),
    ).toHaveTextContent(/second-half\.mp4/);
  });

  it('leads back to step 3 when no mark is covered', async () => {
    await openClipsStep({ marks: createMarksAt(130) });
    expectContinueDisabled();
    await pressButton('Check alignment');
    await expectText(/Step 3 of 5/);
  });

  it('keeps an edit whose write failed, and offers Retry', async () => {
    const { keyValueStore } = await openClipsStep();
    keyValueStore.failNextCall('setMany');
    await pressControl('switch', 'Include Save at 00:50');
    await screen.findByRole('button', { name: 'Retry' });
    await expectText('2 clips · 0:15');
  });
});

describe('trimming', () => {
  it('extends a clip in steps, and shows the new first frame', async () => {
    await openClipsStep();
    await pressButton(/^Goal at 00:20/);
    await pressButton('Start earlier');
    await expectText('00:14–00:23 · 8.5 s');
    expect(getPlayerProps()[0]).toMatchObject({ positionSec: 14.5 });
  });

  it('trims with a screen reader', async () => {
    await openClipsStep();
    await pressButton(/^Goal at 00:20/);
    await adjustSlider('End of the clip', 'decrement');
    await expectText('00:15–00:22 · 7.5 s');
  });

  it('limits the iOS back swipe to the edge of the screen', async () => {
    await openClipsStep();
    const nativeScreens = screen.container.queryAll(
      ({ type }) => type === 'RNSScreen',
    );
    expect(nativeScreens.at(-1)?.props).toMatchObject({
      fullScreenSwipeEnabled: 'false',
    });
  });

  it('resets a trim', async () => {
    await openClipsStep();
    await pressButton(/^Goal at 00:20/);
    await pressButton('End later');
    await pressButton('Reset trim');
    await expectText('00:15–00:23 · 8.0 s');
  });

  it('returns the player to the reel when an excluded clip is closed', async () => {
    await openClipsStep();
    await pressControl('switch', 'Include Save at 00:50');
    await pressButton(/^Save at 00:50/);
    await pressButton(/^Save at 00:50/);
    expect(getPlayerProps()[0]).toMatchObject({ positionSec: 15 });
  });

  it('changes the time before every mark', async () => {
    await openClipsStep();
    await pressButton('Timing');
    await pressButton('Decrease Before a mark');
    await expectText('3 clips · 0:20');
  });
});

describe('the reel', () => {
  it('shows the duration that plays when clips are not whole frames', async () => {
    // The clips total 23 s, and lose a frame when each is rounded down.
    const marks = createMarksAt(20, 50, 80);
    const [firstId = '', secondId = ''] = marks.map(mark => mark.id);
    const markEdits = {
      [firstId]: { outOffsetMs: 3010 },
      [secondId]: { outOffsetMs: 2990 },
    };
    await openClipsStep({ marks, reel: { markEdits } });
    await expectText('0:00 / 0:22');
    await expectText('3 clips · 0:22');
  });

  it('applies a transition to all joins', async () => {
    await openClipsStep();
    await pressButton(/^Transition after Goal/);
    await pressControl('radio', 'Cut');
    await pressButton('Apply to all');
    await expectText('3 clips · 0:24');
  });

  it('calls the preview of Blur approximate on a device that cannot blur', async () => {
    await openClipsStep({ services: createTestServices({ BlurLayer: null }) });
    await pressButton(/^Transition after Goal/);
    expect(
      await screen.findByRole('radio', { name: 'Blur' }),
    ).toHaveTextContent(/Approx\./);
    await expectText(/preview of Blur is approximate/);
  });

  it('fits to a length, and undoes it', async () => {
    await openClipsStep();
    await pressButton('Length');
    await pressControl('radio', '15 s');
    await expectText('3 clips · 0:15');
    await pressButton('Undo');
    await expectText('3 clips · 0:23');
  });

  it('says how many clips to exclude when they cannot fit', async () => {
    const marks = createMarksAt(10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110);
    await openClipsStep({ marks, reel: { targetDurationSec: 15 } });
    await expectText('Exclude 2 clips to fit 15 s');
  });

  it('leads from a length that cannot be reached to the tags', async () => {
    const marks = createMarksAt(10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110);
    await openClipsStep({ marks, reel: { targetDurationSec: 15 } });
    await pressButton(/^Length/);
    await pressButton('Exclude clips by tag');
    await expectText('Include by tag');
  });

  it('moves the chosen clip to the end', async () => {
    await openClipsStep();
    await pressButton('Order');
    await pressButton('Last');
    expect(
      await screen.findByRole('radio', { name: 'Clip 3: Goal at 00:20' }),
    ).toBeChecked();
  });

  it('moves the crop of the clip on screen without a gesture', async () => {
    const services = await openClipsStep({
      reel: { outputShape: '9:16', scaleMode: 'fill' },
    });
    await pressButton('Show more on the right');
    await waitFor(async () =>
      expect(
        Object.values((await readSeededReel(services))?.markEdits ?? {}),
      ).toEqual([{ cropPosition: { x: 0.625, y: 0.5 } }]),
    );
  });

  it('offers no crop while clips fit inside the frame', async () => {
    await openClipsStep({ reel: { outputShape: '9:16', scaleMode: 'fit' } });
    expect(screen.queryByRole('slider', { name: 'Crop' })).toBeNull();
  });
});
