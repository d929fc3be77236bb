import type { Evidence } from '../../src/videos/startTime/Evidence';
import {
  resolveStartTime,
  type StartTimeContext,
} from '../../src/videos/startTime/resolveStartTime';
import { createEvidenceFixture } from '../../test/fixtures/evidence';

// Every video lasts one minute and starts at 09:10 UTC, which is 11:10 local time.
const START = '2027-01-10T09:10:00.000Z';
const getTimeMs = (time: string) => Date.parse(`2027-01-10T${time}Z`);
const context: StartTimeContext = {
  sessionRange: { startMs: getTimeMs('09:00'), endMs: getTimeMs('09:30') },
  utcOffsetMinutes: 120,
};

function resolveEvidence(evidence: Partial<Evidence>, overrides = {}) {
  return resolveStartTime(createEvidenceFixture(evidence), {
    ...context,
    ...overrides,
  });
}

function createGpsReadings(times: string[], hasFix = true) {
  return times.map((time, index) => ({
    utcTimeMs: getTimeMs(time),
    sampleTimeMs: index * 1000,
    hasFix,
  }));
}

const LOCAL_DATE = '2027-01-10T11:10:00+0200';
const iphone = {
  brands: ['qt  '],
  handlerNames: ['Core Media Video', 'Core Media Audio'],
  headerTimeMs: getTimeMs('09:25'),
  tags: {
    'com.apple.quicktime.model': 'iPhone 15',
    'com.apple.quicktime.creationdate': LOCAL_DATE,
  },
};
const android = {
  tags: { 'com.android.version': '14' },
  headerTimeMs: getTimeMs('09:11'),
};
const createAndroidEvidence = (tags: Evidence['tags']) => ({
  ...android,
  tags: { ...android.tags, ...tags },
});
const goPro = { tags: { FIRM: 'HD9.01' }, headerTimeMs: getTimeMs('11:10') };
const utcHeader = { headerTimeMs: getTimeMs('09:10') };
const PIXEL_NAME = 'PXL_20270110_091000000.mp4';
const LOCAL_NAME = 'VID_20270110_111000.mp4';

// prettier-ignore
const trustedVideos: Record<string, Partial<Evidence>> = {
  'an iPhone export with a rewritten mvhd': iphone,
  'an Apple MP4 with udta/date': { ...iphone, brands: ['mp42'], tags: { date: LOCAL_DATE } },
  'an iPhone file with ©day': { ...iphone, tags: { '©mod': 'iPhone 4', '©day': LOCAL_DATE } },
  'a Pixel name': { fileName: PIXEL_NAME, headerTimeMs: getTimeMs('09:11:01') },
  'a Pixel with the start in mvhd': { fileName: PIXEL_NAME, ...utcHeader },
  'an Android file that the picker renamed': android,
  'a Samsung with smta only': { ...android, tags: { smta: '' } },
  'a Samsung with utc_offset': createAndroidEvidence({ 'com.samsung.android.utc_offset': '+0200' }),
  'an Android creationdate that holds the end': createAndroidEvidence({ 'com.apple.quicktime.creationdate': '2027-01-10T11:11:00+0200' }),
  'an Android 120 fps recording in real time': { ...createAndroidEvidence({ 'com.android.capture.fps': '120' }), frameRate: 120 },
  'a local name that matches mvhd': { fileName: LOCAL_NAME, headerTimeMs: getTimeMs('09:11:02') },
  'a GoPro whose first GPS payload is early': { ...goPro, gpsReadings: createGpsReadings(['09:09:58.6', '09:10:01', '09:10:02']) },
  'a GPS time without a fix inside the session': { ...goPro, gpsReadings: createGpsReadings(['09:10'], false) },
};

// prettier-ignore
const untrustedVideos: Record<string, Partial<Evidence>> = {
  'an iPhone time-lapse': { ...iphone, handlerNames: ['Core Media Video'] },
  'an edit that Photos rendered': { ...iphone, tags: { 'com.apple.quicktime.creationdate': LOCAL_DATE } },
  'an Apple file with a picker timestamp only': { ...iphone, brands: [], tags: {}, pickerTimestamp: LOCAL_DATE },
  'an Android slow motion': createAndroidEvidence({ 'com.android.capture.fps': '240' }),
  'an Android time-lapse': createAndroidEvidence({ 'com.android.capture.fps': '2' }),
  'an Android file with a later tkhd': { ...android, trackTimeMs: getTimeMs('12:00') },
  'an Android file with a rewritten mvhd': createAndroidEvidence({ 'com.apple.quicktime.creationdate': '2027-01-10T11:05:00+0200' }),
  'a paused Android recording': { ...android, fileName: LOCAL_NAME, headerTimeMs: getTimeMs('09:14') },
  'a local name that equals mvhd': { ...android, fileName: LOCAL_NAME, ...utcHeader },
  'a VideoHandle handler alone': { ...android, tags: {}, handlerNames: ['VideoHandle'] },
  'a GoPro with a local clock': goPro,
  'a GoPro with a UTC clock': { tags: { FIRM: 'H23.01' }, ...utcHeader },
  'a GPS time without a fix outside the session': { ...goPro, gpsReadings: createGpsReadings(['00:00'], false) },
  'a GoPro time-lapse': { ...goPro, gpsReadings: createGpsReadings(['09:10', '09:11', '09:12']) },
  'a Sony': { brands: ['XAVC'], ...utcHeader },
  'a DJI drone that encodes with Lavf': { tags: { '©too': 'Lavf56' }, handlerNames: ['DJI.AVC'], headerTimeMs: getTimeMs('11:10') },
  'a Canon with EXIF': { tags: { CNTH: '' }, exifDate: '2027-01-10T11:10:00', headerTimeMs: getTimeMs('09:11') },
  'a Nikon with a local mvhd': { brands: ['niko'], headerTimeMs: getTimeMs('11:10') },
  'a Fujifilm whose EXIF offset was never set': { tags: { MVTG: '' }, exifDate: '2027-01-10T11:10:00+00:00' },
  'a Fujifilm without EXIF': { tags: { '©inf': 'FUJIFILM X-T4' }, headerTimeMs: getTimeMs('11:11:24.5') },
  'an unknown camera with a local mvhd': { headerTimeMs: getTimeMs('11:10') },
  'an ffmpeg copy with a Pixel name': { ...createAndroidEvidence({ '©too': 'Lavf60' }), fileName: PIXEL_NAME },
};

it.each(Object.entries(trustedVideos))('accepts %s', (_, evidence) => {
  expect(resolveEvidence(evidence)).toMatchObject({
    proposal: { startTime: START },
    needsConfirmation: false,
  });
});

it.each(Object.entries(untrustedVideos))(
  'requires confirmation for %s',
  (_, evidence) => {
    expect(resolveEvidence(evidence)).toMatchObject({
      proposal: { startTime: START },
      needsConfirmation: true,
    });
  },
);

it.each<[string, Partial<Evidence>]>([
  ['a 1904 mvhd', { headerTimeMs: Date.UTC(1904, 0, 1) }],
  ['a 1970 mvhd', { headerTimeMs: 0 }],
  ['an encode time', { tags: { '©too': 'HandBrake 1.7' }, ...utcHeader }],
  ['an invalid date in the name', { fileName: '20271345_256100.mp4' }],
])('proposes nothing from %s', (_, evidence) => {
  expect(resolveEvidence(evidence)).toMatchObject({
    proposal: null,
    needsConfirmation: true,
  });
});

it('keeps a trusted time outside the session, and requires confirmation', () => {
  const sessionRange = {
    startMs: getTimeMs('09:20'),
    endMs: getTimeMs('09:30'),
  };
  expect(resolveEvidence(iphone, { sessionRange })).toMatchObject({
    proposal: { startTime: START, source: 'captureDate' },
    needsConfirmation: true,
  });
});

it('prefers a camera clock that is minutes off to a reading as the end', () => {
  const { proposal } = resolveEvidence({
    ...goPro,
    headerTimeMs: getTimeMs('11:33'),
    durationMs: 600_000,
  });
  expect(proposal?.source).toBe('headerStartLocal');
});

it("lists the family's candidate before the other readings", () => {
  expect(
    resolveEvidence(android).candidates.map(({ source }) => source),
  ).toEqual([
    'headerEndUtc',
    'headerStartUtc',
    'headerStartLocal',
    'headerEndLocal',
  ]);
});

it('infers the UTC offset of a local name when there is no session', () => {
  const { proposal } = resolveEvidence(
    { ...android, fileName: LOCAL_NAME },
    { sessionRange: null, utcOffsetMinutes: -300 },
  );
  expect(proposal?.startTime).toBe(START);
});

it('gives two GoPros different camera ids', () => {
  const [first, second] = ['a', 'b'].map(
    CAME =>
      resolveEvidence({ ...goPro, tags: { ...goPro.tags, CAME } }).cameraId,
  );
  expect(first).not.toBe(second);
});

it('gives an edited video no camera id', () => {
  const trimmedVideo = { ...android, trackTimeMs: getTimeMs('12:00') };
  expect(resolveEvidence(trimmedVideo).cameraId).toBeNull();
});
