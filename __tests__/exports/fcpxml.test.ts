import { formatFcpxml } from '../../src/exports/fcpxml';
import type { Mark } from '../../src/sessions/model';
import type { VideoRef } from '../../src/videos/model';
import {
  createExportSourceFixture,
  createGoalMark,
  createVideoAt,
  LATE_OFFSET_MS,
  SPECIAL_NOTE,
} from '../../test/fixtures/exportSource';
import { createMarksAt } from '../../test/fixtures/reelSource';
import { parseXml } from '../../test/parseXml';

function parseProject(marks: Mark[], videos: VideoRef[] = [createVideoAt(0)]) {
  const document = parseXml(
    formatFcpxml(createExportSourceFixture({ marks, videos })),
  );
  const readAttributes = (tagName: string): Record<string, string>[] =>
    Array.from(document.getElementsByTagName(tagName), element =>
      Object.fromEntries(
        Array.from(element.attributes, ({ name, value }) => [name, value]),
      ),
    );
  return { document, readAttributes };
}

describe('formatFcpxml', () => {
  it('declares the fcpxml document type at version 1.9', () => {
    const { document, readAttributes } = parseProject(createMarksAt(20));
    expect(document.doctype?.name).toBe('fcpxml');
    expect(readAttributes('fcpxml')).toEqual([{ version: '1.9' }]);
  });

  it('places the clips end to end, each with its source start', () => {
    const { readAttributes } = parseProject(createMarksAt(20, 50));
    expect(readAttributes('asset-clip')).toMatchObject([
      { offset: '0/30s', start: '450/30s', duration: '240/30s' },
      { offset: '240/30s', start: '1350/30s', duration: '240/30s' },
    ]);
  });

  it('merges overlapping windows into one clip with a marker per mark', () => {
    const { readAttributes } = parseProject(createMarksAt(20, 24));
    expect(readAttributes('asset-clip')).toMatchObject([
      { duration: '360/30s' },
    ]);
    expect(readAttributes('marker')).toMatchObject([
      { start: '600/30s' },
      { start: '720/30s' },
    ]);
  });

  it('uses whole 29.97 fps frames past one hour', () => {
    const video = createVideoAt(0, {
      frameRate: 29.974,
      durationMs: 7_200_000,
    });
    const { readAttributes } = parseProject(
      [createGoalMark(LATE_OFFSET_MS)],
      [video],
    );
    expect(readAttributes('marker')).toEqual([
      {
        start: `${111_590 * 1001}/30000s`,
        duration: '1001/30000s',
        value: 'Goal',
      },
    ]);
  });

  it('keeps a marker at the end of the video on the last frame', () => {
    const { readAttributes } = parseProject(createMarksAt(120));
    expect(readAttributes('marker')).toMatchObject([{ start: '3599/30s' }]);
  });

  it('round-trips quotes, ampersands, accents and emoji', () => {
    const { readAttributes } = parseProject([createGoalMark(0, SPECIAL_NOTE)]);
    expect(readAttributes('marker')).toMatchObject([
      { note: 'Léa\'s "lob", 2 < 3 & 4 > 1 決勝 🥅' },
    ]);
  });

  it('writes the note "true" as an attribute value', () => {
    const { readAttributes } = parseProject([createGoalMark(0, 'true')]);
    expect(readAttributes('marker')).toMatchObject([{ note: 'true' }]);
  });

  it('percent-encodes the file name in the media URL', () => {
    const video = createVideoAt(0, { fileName: 'Été #1.mov' });
    const { readAttributes } = parseProject(createMarksAt(20), [video]);
    expect(readAttributes('media-rep')).toMatchObject([
      { src: '%C3%89t%C3%A9%20%231.mov' },
    ]);
  });

  describe('with a 30 fps video and a later, silent 25 fps video', () => {
    const videos = [
      createVideoAt(0),
      createVideoAt(600_000, { frameRate: 25, hasAudio: false }),
    ];

    it('declares an asset and a format for each video', () => {
      const { readAttributes } = parseProject(createMarksAt(20, 620), videos);
      expect(readAttributes('format')).toMatchObject([
        { id: 'r1', frameDuration: '1/30s' },
        { id: 'r3', frameDuration: '1/25s' },
      ]);
      expect(readAttributes('asset')).toMatchObject([
        { id: 'r2', format: 'r1', duration: '3600/30s', hasAudio: '1' },
        { id: 'r4', format: 'r3', duration: '3000/25s', hasAudio: '0' },
      ]);
    });

    it('counts start in source frames, and offset and duration in sequence frames', () => {
      const { readAttributes } = parseProject(createMarksAt(20, 620), videos);
      expect(readAttributes('asset-clip')[1]).toMatchObject({
        ref: 'r4',
        start: '375/25s',
        offset: '240/30s',
        duration: '240/30s',
      });
    });
  });
});
