import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { listMarks } from '../../src/sessions/store';
import { listVideos } from '../../src/videos/store';
import { pressButton, pressControl } from '../../test/controls';
import type { TestServices } from '../../test/createTestServices';
import { buildMp4, createGoProOptions } from '../../test/fixtures/mp4File';
import { getTimestampAt } from '../../test/fixtures/records';
import { openAlignStep, scrubForward } from '../../test/reelWizard';

const chapters = [40_000, 30_000].map((durationMs, index) => ({
  fileName: `GX0${index + 1}0042.MP4`,
  bytes: buildMp4({ ...createGoProOptions(getTimestampAt(0)), durationMs }),
}));

async function readAlignOffsetsMs({
  database,
}: TestServices): Promise<number[]> {
  const videos = await database.read(reader => listVideos(reader, 'session-1'));
  return videos.map(video => video.alignOffsetMs);
}

it('says where the proposal came from and how many marks it covers', async () => {
  await openAlignStep({ durationMs: 30_000 });
  expect(
    screen.getByText('Aligned from the video’s start time'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 marks are in this video')).toBeOnTheScreen();
});

it('holds Continue until a video without a start time is aligned', async () => {
  await openAlignStep({ startTime: null });
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  await pressButton('This frame is the mark');
  await screen.findByText('Alignment confirmed');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('aligns a video from another time to a mark that it does not cover', async () => {
  await openAlignStep({ startTime: getTimestampAt(-86_400_000) });
  await screen.findByText('This video was filmed at another time');
  await scrubForward(1000);
  await pressButton('This frame is the mark');
  expect(await screen.findByText('1 of 2 · 00:00.0–00:04.0')).toBeOnTheScreen();
});

it('corrects every chapter of a camera with one scrub', async () => {
  const services = await openAlignStep(...chapters);
  await scrubForward(1500);
  await pressButton('Use this frame');
  expect(await readAlignOffsetsMs(services)).toEqual([1500, 1500]);
});

it('corrects one video alone on request', async () => {
  const services = await openAlignStep(...chapters);
  await userEvent.press(
    screen.getByRole('switch', { name: /Correct all 2 videos/ }),
  );
  await pressButton('Move marks 0.1 s earlier');
  expect(await readAlignOffsetsMs(services)).toEqual([-100, 0]);
});

it('asks about each unchecked camera before the clips', async () => {
  const otherCamera = {
    bytes: buildMp4({ creationTime: getTimestampAt(5000) }),
  };
  await openAlignStep(...chapters, otherCamera);
  await pressButton('Looks right, next video');
  await pressButton('Looks right, continue');
  expect(await screen.findByText(/Step 4 of 5/)).toBeOnTheScreen();
});

it('asks about each renamed chapter, whose order is an estimate', async () => {
  const services = await openAlignStep(
    ...chapters.map(({ bytes }, index) => ({
      bytes,
      fileName: `${index}.mp4`,
    })),
  );
  await pressButton('Move marks 1 s later');
  await pressButton('Check the next video');
  expect(screen.getByText('Looks right, continue')).toBeOnTheScreen();
  expect(await readAlignOffsetsMs(services)).toEqual([1000, 1000]);
});

it('switches to the next video from the player', async () => {
  await openAlignStep(...chapters);
  await pressButton(/Video 1 of 2/);
  expect(screen.getByRole('radio', { name: /GX020042/ })).toBeChecked();
});

it('chooses any mark from a list', async () => {
  await openAlignStep({});
  await pressButton(/1 of 2 ·/);
  await pressControl('radio', /00:50.0/);
  expect(screen.getByText('2 of 2 · 00:45.0–00:53.0')).toBeOnTheScreen();
});

it('does not offer to confirm a frame other than the mark', async () => {
  await openAlignStep(...chapters);
  await scrubForward(500);
  expect(screen.queryByText('Looks right, continue')).toBeNull();
  await pressButton('Back to mark');
  expect(screen.getByText('Looks right, continue')).toBeOnTheScreen();
});

it('offers one button to align to a frame', async () => {
  await openAlignStep(...chapters);
  await scrubForward(500);
  expect(screen.getAllByRole('button', { name: /this frame/i })).toHaveLength(
    1,
  );
});

it('does not offer to confirm a mark that is outside the video', async () => {
  await openAlignStep(...chapters);
  await pressButton('Next mark');
  expect(screen.queryByText('Looks right, continue')).toBeNull();
  await pressButton('Back to mark');
  expect(screen.getByText('Looks right, continue')).toBeOnTheScreen();
});

it('switches to another candidate with one tap', async () => {
  await openAlignStep({
    bytes: buildMp4({ creationTime: getTimestampAt(110_000) }),
  });
  await screen.findByText('No mark falls in this video');
  await pressButton('Try another start time');
  await pressControl('radio', /time as the end/);
  expect(
    await screen.findByText(/2 of 2 marks are in this video/),
  ).toBeOnTheScreen();
});

it('lists the candidates with AM and PM on a device with a 12-hour clock', async () => {
  const services = await openAlignStep({
    bytes: buildMp4({ creationTime: getTimestampAt(110_000) }),
  });
  services.clock.is24HourFormat = false;
  await pressButton('Try another start time');
  expect(
    await screen.findByRole('radio', { name: /time as the end/ }),
  ).toHaveTextContent(/:\d\d [AP]M/);
});

it('shows the stored correction again after a failed nudge', async () => {
  const services = await openAlignStep({});
  services.keyValueStore.failNextCall('setMany');
  await pressButton('Move marks 1 s later');
  await screen.findByRole('button', { name: 'Retry' });
  expect(await screen.findByLabelText('Correction 0.0 s')).toBeOnTheScreen();
});

it('applies a failed nudge once after Retry', async () => {
  const services = await openAlignStep({});
  services.keyValueStore.failNextCall('setMany');
  await pressButton('Move marks 1 s later');
  await pressButton('Retry');
  expect(await readAlignOffsetsMs(services)).toEqual([1000]);
});

it('marks a missed moment at the playhead', async () => {
  const { database } = await openAlignStep({ startTime: getTimestampAt(5000) });
  await scrubForward(2000);
  await pressButton('Add mark');
  await pressButton('Skill');
  await screen.findByText('Mark added');
  const marks = await database.read(reader => listMarks(reader, 'session-1'));
  expect(marks[1]).toMatchObject({ offsetMs: 22_000, tagId: 'tag-skill' });
});

it('says so when the video cannot be played', async () => {
  await openAlignStep({});
  await fireEvent(screen.getByTestId('scrub-player'), 'error', { error: {} });
  expect(screen.getByText(/This video can’t be played/)).toBeOnTheScreen();
});
