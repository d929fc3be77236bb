import { runStartup } from '../../src/operations/runStartup';
import {
  addTag,
  deleteTag,
  moveTag,
  updateTag,
  type TagDraft,
} from '../../src/operations/tagOperations';
import { listSessions } from '../../src/sessions/store';
import { listTags } from '../../src/tags/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkFixture } from '../../test/fixtures/records';
import { readSessionMarks } from '../../test/readDatabase';
import { seedSession } from '../../test/seedSession';

const draft: TagDraft = {
  name: 'Assist',
  colorHex: '#F5A56B',
  onWatch: false,
  preSec: null,
  postSec: null,
};

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await runStartup(services);
});

async function readTagNames(): Promise<string[]> {
  const tags = await services.database.read(listTags);
  return tags.map(tag => tag.name);
}

describe('addTag', () => {
  it('stores the name trimmed and NFC-normalized, after the other tags', async () => {
    await addTag(services, { ...draft, name: ' De\u0301fense ' });
    expect((await readTagNames()).at(-1)).toBe('D\u00e9fense');
  });

  it('refuses a name that is taken', async () => {
    await expect(
      addTag(services, { ...draft, name: 'goal' }),
    ).rejects.toMatchObject({ code: 'nameTaken' });
  });

  it('refuses a seventh watch tag', async () => {
    await expect(
      addTag(services, { ...draft, onWatch: true }),
    ).rejects.toMatchObject({ code: 'watchLimitReached' });
  });
});

describe('updateTag', () => {
  it('stores the seconds of a tag while the watch is full', async () => {
    const changes = { preSec: 12, postSec: 0 };
    await updateTag(services, { tagId: 'tag-goal', changes });
    expect((await services.database.read(listTags))[1]).toMatchObject(changes);
  });

  it('rejects preSec above 30', async () => {
    await expect(
      updateTag(services, { tagId: 'tag-goal', changes: { preSec: 31 } }),
    ).rejects.toThrow('preSec');
  });
});

describe('moveTag', () => {
  it('puts the tag at toIndex', async () => {
    await moveTag(services, { tagId: 'tag-highlight', toIndex: 2 });
    expect((await readTagNames()).slice(0, 3)).toEqual([
      'Goal',
      'Save',
      'Highlight',
    ]);
  });
});

describe('deleteTag', () => {
  beforeEach(() =>
    seedSession(services, [
      createMarkFixture({ offsetMs: 1000, tagId: 'tag-goal' }),
      createMarkFixture({ offsetMs: 2000, tagId: 'tag-save' }),
    ]),
  );

  async function readMarkTagIds(): Promise<(string | null)[]> {
    return (await readSessionMarks(services)).map(mark => mark.tagId);
  }

  it('untags its marks', async () => {
    await deleteTag(services, { tagId: 'tag-goal', replacementTagId: null });
    expect(await readMarkTagIds()).toEqual([null, 'tag-save']);
  });

  it('reassigns its marks', async () => {
    await deleteTag(services, {
      tagId: 'tag-goal',
      replacementTagId: 'tag-save',
    });
    expect(await readMarkTagIds()).toEqual(['tag-save', 'tag-save']);
  });

  it('reassigns the counts and ticks of the summary', async () => {
    await deleteTag(services, {
      tagId: 'tag-goal',
      replacementTagId: 'tag-save',
    });
    const [entry] = await services.database.read(listSessions);
    expect(entry?.summary).toMatchObject({
      markCountByTagId: { 'tag-save': 2 },
      ticks: [{ tagId: 'tag-save' }, { tagId: 'tag-save' }],
    });
  });

  it('follows a second deletion of the replacement', async () => {
    await deleteTag(services, {
      tagId: 'tag-goal',
      replacementTagId: 'tag-save',
    });
    await deleteTag(services, {
      tagId: 'tag-save',
      replacementTagId: 'tag-skill',
    });
    expect(await readMarkTagIds()).toEqual(['tag-skill', 'tag-skill']);
  });

  it('refuses the tag itself as the replacement', async () => {
    await expect(
      deleteTag(services, { tagId: 'tag-goal', replacementTagId: 'tag-goal' }),
    ).rejects.toMatchObject({ code: 'tagMissing' });
  });
});
