import { z } from 'zod';
import { WATCH_STATUSES, type WatchLink } from '../watch/WatchLink';
import NativeWatchLink from './specs/NativeWatchLink';

const statusSchema = z.enum(WATCH_STATUSES);

export const nativeWatchLink: WatchLink = {
  sendMessage: message => NativeWatchLink.sendMessage(JSON.stringify(message)),
  onMessage(listener) {
    const subscription = NativeWatchLink.onMessage(messagesJson =>
      listener(JSON.parse(messagesJson) as unknown[]),
    );
    NativeWatchLink.startDelivery();
    return () => {
      NativeWatchLink.stopDelivery();
      subscription.remove();
    };
  },
  getStatus: async () => statusSchema.parse(await NativeWatchLink.getStatus()),
  onStatusChange(listener) {
    const subscription = NativeWatchLink.onStatusChange(status =>
      listener(statusSchema.parse(status)),
    );
    return () => subscription.remove();
  },
};
