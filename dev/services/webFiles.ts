import type {FileStore} from '@/services/media';

/** Fails to decode, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'blob:missing';

/** Returns a FileStore on the Cache API, where each key is the URL /<fileName>. */
export async function createWebFiles(): Promise<FileStore> {
  const cache = await caches.open('files');
  // getFileUri is synchronous, so every file has an object URL in advance.
  const uriByFileName = new Map<string, string>();

  async function readFile(fileName: string) {
    return (await cache.match(`/${fileName}`))?.blob();
  }

  async function storeFile(url: string, fileName: string) {
    const response = await fetch(url);
    if (response.status !== 200) {
      throw new Error(`download of ${fileName} got status ${response.status}`);
    }
    const blob = await response.blob();
    await cache.put(`/${fileName}`, new Response(blob));
    uriByFileName.set(fileName, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const fileName = decodeURI(new URL(request.url).pathname.slice(1));
    const blob = await readFile(fileName);
    if (blob) {
      uriByFileName.set(fileName, URL.createObjectURL(blob));
    }
  }

  return {
    copyFile: storeFile,
    downloadFile: storeFile,
    async deleteFile(fileName) {
      URL.revokeObjectURL(uriByFileName.get(fileName) ?? MISSING_FILE_URI);
      uriByFileName.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    getFileUri: fileName => uriByFileName.get(fileName) ?? MISSING_FILE_URI,
    async getFormDataPart(fileName, contentType) {
      const blob = await readFile(fileName);
      return blob ? new File([blob], fileName, {type: contentType}) : null;
    },
  };
}
