import { Platform, Share } from 'react-native';
import AndroidShare from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ uri, mimeType }) {
    if (Platform.OS === 'ios') {
      await Share.share({ url: uri });
    } else {
      // The built-in Share sends only text on Android.
      await AndroidShare.open({
        url: uri,
        type: mimeType,
        failOnCancel: false,
      });
    }
  },
};
