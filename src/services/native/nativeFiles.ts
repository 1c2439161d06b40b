import * as FileSystem from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';

import type {FileStore} from '../media';

// Android's data_extraction_rules.xml names this directory.
const DIRECTORY_PATH = `${FileSystem.DocumentDirectoryPath}/files`;

function getFilePath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

function getFileUri(fileName: string): string {
  return `file://${getFilePath(fileName)}`;
}

function createDirectory(): Promise<void> {
  return FileSystem.mkdir(DIRECTORY_PATH, {NSURLIsExcludedFromBackupKey: true});
}

export async function deletePath(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Writes through a temporary file, so that fileName never holds partial content. */
async function storeFile(
  fileName: string,
  writeContent: (path: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${FileSystem.CachesDirectoryPath}/${generateUuid()}`;
  try {
    await writeContent(temporaryPath);
    await createDirectory();
    // On iOS, moveFile rejects when the destination exists.
    await deletePath(getFilePath(fileName));
    await FileSystem.moveFile(temporaryPath, getFilePath(fileName));
  } finally {
    await deletePath(temporaryPath);
  }
}

export const nativeFiles: FileStore = {
  copyFile: (sourceUri, fileName) =>
    storeFile(fileName, path => FileSystem.copyFile(sourceUri, path)),

  downloadFile: (url, fileName) =>
    storeFile(fileName, async path => {
      const download = FileSystem.downloadFile({fromUrl: url, toFile: path});
      const {statusCode} = await download.promise;
      if (statusCode !== 200) {
        throw new Error(`download of ${fileName} got status ${statusCode}`);
      }
    }),

  deleteFile: fileName => deletePath(getFilePath(fileName)),

  getFileUri,

  async getFormDataPart(fileName, contentType) {
    // Android reports a missing upload file as a network error.
    if (!(await FileSystem.exists(getFilePath(fileName)))) {
      return null;
    }
    // React Native's FormData takes this object where the standard takes a Blob.
    const part = {uri: getFileUri(fileName), name: fileName, type: contentType};
    return part as unknown as Blob;
  },
};
