import type { Reel } from '../src/reels/model';
import { writeReel } from '../src/reels/store';
import type { Services } from '../src/services/Services';
import type { Mark } from '../src/sessions/model';
import { seedStarterTags } from '../src/tags/store';
import { writeVideo } from '../src/videos/store';
import { createMarkFixture } from './fixtures/records';
import { createReelFixture } from './fixtures/reel';
import { createVideoRefFixture } from './fixtures/videoRef';
import { seedSession } from './seedSession';

const TWO_GOALS_AND_A_SAVE = [
  createMarkFixture({ offsetMs: 20_000, tagId: 'tag-goal' }),
  createMarkFixture({ offsetMs: 50_000, tagId: 'tag-save' }),
  createMarkFixture({ offsetMs: 80_000, tagId: 'tag-goal' }),
];

/** Stores the starter tags and the session, video and reel fixtures. */
export async function seedReel(
  services: Pick<Services, 'database'>,
  overrides: Partial<Reel> = {},
  marks: Mark[] = TWO_GOALS_AND_A_SAVE,
): Promise<void> {
  await seedSession(services, marks);
  await services.database.write(async transaction => {
    await seedStarterTags(transaction);
    await writeVideo(transaction, createVideoRefFixture());
    await writeReel(transaction, createReelFixture(overrides));
  });
}
