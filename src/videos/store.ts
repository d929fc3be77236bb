import { createSessionChildStore } from '../storage/createSessionChildStore';
import { keyNames } from '../storage/keyNames';
import { createRecordKey } from '../storage/RecordKey';
import type { Reader } from '../storage/Transaction';
import { videoRefSchema, type VideoRef } from './model';

export const {
  readChild: readVideo,
  listChildren: listVideos,
  writeChild: writeVideo,
  deleteChild: deleteVideo,
} = createSessionChildStore({
  schema: videoRefSchema,
  getRecordKeyName: keyNames.video,
  getIdListKeyName: keyNames.sessionVideoIds,
});

/** Scans the videos of every session, to find the other references to an `assetUri`. */
export async function listAllVideos(reader: Reader): Promise<VideoRef[]> {
  const names = await reader.listKeyNames(keyNames.video(''));
  const videos = await reader.getValues(
    names.map(name => createRecordKey(name, videoRefSchema)),
  );
  return videos.filter(video => video !== null);
}
