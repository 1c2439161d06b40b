import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type {SharingService} from '../types';
import {deletePath} from './nativeFiles';

function getSharedFilePath(fileName: string): string {
  return `${CachesDirectoryPath}/${fileName}`;
}

export const nativeSharing: SharingService = {
  async shareText({title, message}) {
    await Share.open({title, message, failOnCancel: false});
  },

  async shareJsonFile(fileName, content) {
    // On Android, the library's FileProvider exposes the cache directory. The
    // file stays there, because the receiving app reads it after open resolves.
    const path = getSharedFilePath(fileName);
    await writeFile(path, JSON.stringify(content, null, 2), 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },

  deleteSharedFile: fileName => deletePath(getSharedFilePath(fileName)),
};
