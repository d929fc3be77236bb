import { deleteAllData } from '../../src/operations/deleteAllData';
import { listTags, writeTags } from '../../src/tags/store';
import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { createMarkSeries } from '../../test/fixtures/records';
import { seedReel } from '../../test/seedReel';

let services: TestServices;
beforeEach(async () => {
  services = createTestServices();
  await seedReel(services, {}, createMarkSeries(120));
});

describe('deleteAllData', () => {
  it('leaves only the format version, a tombstone and the tags', async () => {
    await deleteAllData(services);
    expect(Object.keys(services.keyValueStore.getEntries()).sort()).toEqual([
      'allDataTombstone',
      'formatVersion',
      'tags',
    ]);
  });

  it('restores the starter tags', async () => {
    await services.database.write(transaction => writeTags(transaction, []));
    await deleteAllData(services);
    expect(await services.database.read(listTags)).toHaveLength(6);
  });

  it('deletes reel files and list exports', async () => {
    await services.fileStore.writeTextFile('reels/reel-1/reel.mp4', 'video');
    await services.fileStore.writeTextFile('exports/marks.csv', 'session');
    await deleteAllData(services);
    expect(services.fileStore.textByPath.size).toBe(0);
  });

  it('releases the picked videos', async () => {
    services.videoLibrary.queuePick({});
    await services.videoLibrary.pickVideos();
    await deleteAllData(services);
    expect(services.videoLibrary.releasedAssetUris).toHaveLength(1);
  });

  it('deletes the thumbnails', async () => {
    const deleteThumbnails = jest.spyOn(
      services.videoLibrary,
      'deleteThumbnails',
    );
    await deleteAllData(services);
    expect(deleteThumbnails).toHaveBeenCalledTimes(1);
  });

  it('cancels an export', async () => {
    const cancelRender = jest.spyOn(services.reelRenderer, 'cancelRender');
    await deleteAllData(services);
    expect(cancelRender).toHaveBeenCalledTimes(1);
  });
});
