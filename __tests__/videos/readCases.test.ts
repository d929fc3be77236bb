import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readCases } from '../../dev/startTime/readCases';

it('maps the values of a report to the tags that a file would hold', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'tapreel-'));
  const path = join(directory, 'cases.json');
  const time = '2027-01-10T09:00:00Z';
  const report = {
    id: 'goPro',
    metadata: { firmware: 'H22', 'udta.date': time, udtaBoxes: ['CAME'] },
    session: { startedAt: time, endedAt: time, utcOffsetMinutes: 0 },
  };
  await writeFile(path, JSON.stringify([report]));

  const [input] = await readCases(path).finally(() =>
    rm(directory, { recursive: true }),
  );

  expect(input?.evidence.tags).toEqual({ FIRM: 'H22', date: time, CAME: '' });
});
