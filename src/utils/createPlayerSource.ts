import type { ReactVideoSource } from 'react-native-video';

// By default each Android player keeps 50 s on the Java heap, which is 600 MB of a 100 Mbit/s video.
const BUFFER_CONFIG = {
  minBufferMs: 2000,
  maxBufferMs: 2000,
  bufferForPlaybackMs: 250,
  bufferForPlaybackAfterRebufferMs: 500,
};

/** Returns the `source` of a react-native-video player for a local file. */
export function createPlayerSource(uri: string): ReactVideoSource {
  return { uri, bufferConfig: BUFFER_CONFIG };
}
