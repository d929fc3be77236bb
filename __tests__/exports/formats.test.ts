import { createExportFile, getFormatStatus } from '../../src/exports/formats';
import {
  createExportSourceFixture,
  createVideoAt,
} from '../../test/fixtures/exportSource';
import { createMarksAt } from '../../test/fixtures/reelSource';

const firstHalf = createVideoAt(0, { fileName: 'IMG_0001.MOV' });
const secondHalf = createVideoAt(600_000);
// Two marks are in the first half, one is between the videos and one is in the second half.
const matchSource = createExportSourceFixture({
  marks: createMarksAt(20, 50, 300, 620),
  videos: [firstHalf, secondHalf],
  originVideo: firstHalf,
});

describe('getFormatStatus', () => {
  it.each([
    ['csv', 0],
    ['youtubeChapters', 2],
    ['srt', 2],
    ['sportscodeXml', 2],
    ['fcpxml', 1],
  ] as const)(
    'reports that %s omits %i marks',
    (formatId, omittedMarkCount) => {
      expect(getFormatStatus(formatId, matchSource)).toEqual({
        unavailableReason: null,
        omittedMarkCount,
      });
    },
  );

  it('omits no mark when the origin is the session start', () => {
    expect(
      getFormatStatus('srt', { ...matchSource, originVideo: null })
        .omittedMarkCount,
    ).toBe(0);
  });

  it('reports noAlignedVideo for FCPXML without a video', () => {
    expect(
      getFormatStatus('fcpxml', { ...matchSource, videos: [] })
        .unavailableReason,
    ).toBe('noAlignedVideo');
  });

  it('reports noCoveredMarks when the origin video holds no mark', () => {
    expect(
      getFormatStatus('srt', { ...matchSource, marks: createMarksAt(300) })
        .unavailableReason,
    ).toBe('noCoveredMarks');
  });
});

describe('createExportFile', () => {
  it.each([
    ['txt', 'Sunday five-a-side.txt', 'text/plain'],
    ['csv', 'Sunday five-a-side.csv', 'text/csv'],
    ['json', 'Sunday five-a-side.json', 'application/json'],
    [
      'youtubeChapters',
      'Sunday five-a-side - IMG_0001 - chapters.txt',
      'text/plain',
    ],
    ['srt', 'Sunday five-a-side - IMG_0001.srt', 'application/x-subrip'],
    ['sportscodeXml', 'Sunday five-a-side - IMG_0001.xml', 'application/xml'],
    ['fcpxml', 'Sunday five-a-side.fcpxml', 'application/xml'],
  ] as const)('names the %s file %p', (formatId, fileName, mimeType) => {
    expect(createExportFile(formatId, matchSource)).toMatchObject({
      fileName,
      mimeType,
    });
  });

  it('throws the reason of an unavailable format', () => {
    expect(() =>
      createExportFile('youtubeChapters', {
        ...matchSource,
        originVideo: secondHalf,
      }),
    ).toThrow(expect.objectContaining({ code: 'tooFewChapters' }) as Error);
  });
});
