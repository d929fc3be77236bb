import { fireEvent, screen } from '@testing-library/react-native';

/** Returns the props of both tracks' players. */
export function getPlayerProps(): Record<string, unknown>[] {
  return screen.getAllByTestId('preview-video').map(video => video.props);
}

/** Emits an event from the first track's player. */
export async function emitPlayerEvent(eventName: string): Promise<void> {
  const [video] = screen.getAllByTestId('preview-video');
  if (video === undefined) {
    throw new Error('No preview player is mounted');
  }
  await fireEvent(video, eventName);
}
