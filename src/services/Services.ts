import type { ReelRenderer } from '../reels/ReelRenderer';
import type { Database } from '../storage/Database';
import type { Clock } from '../utils/Clock';
import type { IdGenerator } from '../utils/IdGenerator';
import type { VideoLibrary } from '../videos/VideoLibrary';
import type { WatchLink } from '../watch/WatchLink';
import type { BlurLayer } from './BlurLayer';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { ShareSheet } from './ShareSheet';
import type { SystemSettings } from './SystemSettings';

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  database: Database;
  watchLink: WatchLink;
  reelRenderer: ReelRenderer;
  videoLibrary: VideoLibrary;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  haptics: Haptics;
  keepAwake: KeepAwake;
  systemSettings: SystemSettings;
  clock: Clock;
  idGenerator: IdGenerator;
  /** Null when the device cannot blur a view. Exports are blurred regardless. */
  BlurLayer: BlurLayer | null;
}
