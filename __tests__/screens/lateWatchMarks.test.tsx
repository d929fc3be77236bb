import { act, screen } from '@testing-library/react-native';
import { ingestWatchMessages } from '../../src/operations/ingestWatchMessages';
import { updateReelFields } from '../../src/operations/reelDrafts';
import { updateReelVideos } from '../../src/operations/videoOperations';
import { expectText, pressButton } from '../../test/controls';
import type { TestServices } from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { createMarkMessage } from '../../test/fixtures/watchMessages';
import { openClipsStep } from '../../test/reelWizard';

jest.mock('react-native-video', () =>
  jest.requireActual<object>('../../test/fakes/FakeVideo'),
);

/** Opens step 4 of a reel whose only mark, at 10 s, was made while watching its video. */
async function openReelMarkedOnVideo(): Promise<TestServices> {
  const services = await openClipsStep({
    marks: [
      createMarkFixture({
        offsetMs: 10_000,
        origin: 'phone',
        videoRefId: 'video-1',
      }),
    ],
  });
  await act(() =>
    updateReelVideos(services, 'reel-1', ({ videos }) =>
      videos.map(video => ({
        ...video,
        alignmentState: 'confirmed',
        isAlignmentAssumed: true,
      })),
    ),
  );
  return services;
}

async function syncWatchMark(services: TestServices): Promise<void> {
  await act(() => ingestWatchMessages(services, [createMarkMessage(50_000)]));
  await expectText('The alignment needs a check');
}

it('disables Continue in step 4', async () => {
  await syncWatchMark(await openReelMarkedOnVideo());
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('removes Export from step 5', async () => {
  const services = await openReelMarkedOnVideo();
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Export' });
  await syncWatchMark(services);
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

it('removes Retry from a failed export', async () => {
  const services = await openReelMarkedOnVideo();
  await pressButton('Continue');
  await screen.findByRole('button', { name: 'Export' });
  await act(() =>
    updateReelFields(services, 'reel-1', {
      state: 'failed',
      failure: { code: 'interrupted' },
    }),
  );
  await screen.findByRole('button', { name: 'Retry' });
  await act(() =>
    updateReelVideos(services, 'reel-1', ({ videos }) =>
      videos.map(video => ({ ...video, alignmentState: 'unconfirmed' })),
    ),
  );
  await expectText('The alignment needs a check');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('leaves the mark made on the video on its frame after a nudge', async () => {
  await syncWatchMark(await openReelMarkedOnVideo());
  await pressButton('Check alignment');
  await pressButton('Move marks 1 s later');
  await pressButton('Previous mark');
  await expectText('1 of 2 · 00:05.0–00:13.0');
});

it('checks the alignment on the watch mark, not the one made on the video', async () => {
  await syncWatchMark(await openReelMarkedOnVideo());
  await pressButton('Check alignment');
  await expectText('2 of 2 · 00:45.0–00:53.0');
});
