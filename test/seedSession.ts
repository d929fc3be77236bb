import type { Services } from '../src/services/Services';
import type { Mark, Session } from '../src/sessions/model';
import { addSession } from '../src/sessions/writes';
import { createSessionFixture } from './fixtures/records';

/** Stores a session with marks. The starter tags have ids such as `tag-goal` and `tag-save`. */
export async function seedSession(
  { database }: Pick<Services, 'database'>,
  marks: Mark[] = [],
  overrides: Partial<Session> = {},
): Promise<void> {
  await database.write(transaction =>
    addSession(transaction, createSessionFixture(overrides), marks),
  );
}
