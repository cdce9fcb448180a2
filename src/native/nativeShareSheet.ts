import {shareAsync} from 'expo-sharing';
import {Linking, Share} from 'react-native';

import type {ShareSheet} from '../platform/shareSheet';
import {getStorageFile} from './files/storagePaths';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({message: text});
  },

  async shareFile(path, mimeType) {
    await shareAsync(getStorageFile(path).uri, {mimeType});
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
