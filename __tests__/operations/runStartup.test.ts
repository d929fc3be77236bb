import { runStartup } from '../../src/operations/runStartup';
import { readReel, writeReel } from '../../src/reels/store';
import { listTags, writeTags } from '../../src/tags/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { FakeKeyValueStore } from '../../test/fakes/FakeKeyValueStore';
import { createReelFixture } from '../../test/fixtures/reel';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

describe('runStartup', () => {
  it('adds six starter tags, all on the watch, at the first launch', async () => {
    await runStartup(services);
    expect(await services.database.read(listTags)).toMatchObject(
      ['Highlight', 'Goal', 'Save', 'Skill', 'Mistake', 'Key point'].map(
        name => ({ name, onWatch: true }),
      ),
    );
  });

  it('adds no starter tags after the user has deleted every tag', async () => {
    await services.database.write(transaction => writeTags(transaction, []));
    await runStartup(services);
    expect(await services.database.read(listTags)).toEqual([]);
  });

  it('fails a reel whose export was killed', async () => {
    await services.database.write(transaction =>
      writeReel(transaction, createReelFixture({ state: 'exporting' })),
    );
    await runStartup(services);
    expect(
      await services.database.read(reader => readReel(reader, 'reel-1')),
    ).toMatchObject({ state: 'failed' });
  });

  it('deletes the list exports of earlier launches', async () => {
    await services.fileStore.writeTextFile('exports/marks.csv', 'session');
    await runStartup(services);
    expect(services.fileStore.textByPath.size).toBe(0);
  });

  it('leaves data of a newer format as it is', async () => {
    services = createTestServices({
      keyValueStore: new FakeKeyValueStore({ formatVersion: '2' }),
    });
    await runStartup(services);
    expect(services.keyValueStore.getEntries()).toEqual({ formatVersion: '2' });
  });

  it('resolves when writes fail', async () => {
    services.keyValueStore.failingMethods.add('setMany');
    await expect(runStartup(services)).resolves.toBeUndefined();
  });

  it('rejects when reads fail', async () => {
    services.keyValueStore.failingMethods.add('getMany');
    await expect(runStartup(services)).rejects.toThrow('getMany');
  });
});
