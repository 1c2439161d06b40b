import {Image} from 'react-native';

import type {
  CachedImageProps,
  FileStore,
  ImageResizer,
  PhotoPicker,
  ResizeOptions,
} from '@/services/media';
import type {NetworkService} from '@/services/types';

export class FakePhotoPicker implements PhotoPicker {
  /** What the user selects in the library. */
  libraryUris = ['file:///cache/library-1.jpg'];

  readonly pickPhotos = jest.fn(async (maxCount: number) =>
    this.libraryUris.slice(0, maxCount),
  );
  readonly takePhoto = jest.fn(
    async (): Promise<string | null> => 'file:///cache/camera.jpg',
  );
}

/** Treats each source as a 4:3 image whose size is proportional to quality. */
export class FakeImageResizer implements ImageResizer {
  sizeBytesAtFullQuality = 1_000_000;
  private readonly blockersByUri = new Map<string, Promise<void>>();

  readonly resizeImage = jest.fn(
    async (uri: string, {maxEdgePx, quality}: ResizeOptions) => {
      await this.blockersByUri.get(uri);
      return {
        uri: `${uri}.q${quality}.jpg`,
        sizeBytes: Math.round((this.sizeBytesAtFullQuality * quality) / 100),
        width: maxEdgePx,
        height: Math.round((maxEdgePx * 3) / 4),
      };
    },
  );

  /** Keeps resizeImage pending for uri until the result is called. */
  blockResizing(uri: string): () => void {
    let unblockResizing = () => {};
    this.blockersByUri.set(
      uri,
      new Promise(resolve => (unblockResizing = resolve)),
    );
    return unblockResizing;
  }
}

export class FakeFileStore implements FileStore {
  /** The URI or URL that each file came from, which is also its content. */
  readonly sourceByFileName = new Map<string, string>();

  constructor(private readonly network: NetworkService) {}

  async copyFile(sourceUri: string, fileName: string) {
    this.sourceByFileName.set(fileName, sourceUri);
  }

  async downloadFile(url: string, fileName: string) {
    if (this.network.getConnectivity() === 'offline') {
      throw new Error(
        `download of ${fileName} failed: connectivity is offline`,
      );
    }
    this.sourceByFileName.set(fileName, url);
  }

  async deleteFile(fileName: string) {
    this.sourceByFileName.delete(fileName);
  }

  async listFileNames() {
    return [...this.sourceByFileName.keys()];
  }

  getFileUri(fileName: string) {
    return `file:///files/${fileName}`;
  }

  async getFormDataPart(fileName: string, contentType: string) {
    const source = this.sourceByFileName.get(fileName);
    return source ? new File([source], fileName, {type: contentType}) : null;
  }
}

/** Find it by the test id `cached-image`, and fire `load` or `error` on it. */
export function FakeCachedImage({uri, ...props}: CachedImageProps) {
  return <Image testID="cached-image" source={{uri}} {...props} />;
}
