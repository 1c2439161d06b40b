import {z} from 'zod';

import {readStoredValue, writeStoredValue} from '@/services/storedValue';
import type {Services} from '@/services/types';

export const MAX_THUMBNAIL_COUNT = 200;

const INDEX_FORMAT = {
  key: 'thumbnailIds',
  version: 1,
  schema: z.array(z.string()),
};

function getThumbnailFileName(photoId: string): string {
  return `thumbnail-${photoId}.jpg`;
}

/** An LRU cache of thumbnail files. The image library's own cache has no count limit. */
export class ThumbnailCache {
  /** Least recently used first. */
  private readonly photoIds: Set<string>;

  constructor(
    private readonly services: Pick<Services, 'api' | 'files' | 'storage'>,
  ) {
    this.photoIds = new Set(readStoredValue(services.storage, INDEX_FORMAT));
  }

  findThumbnailUri(photoId: string): string | undefined {
    return this.photoIds.has(photoId)
      ? this.services.files.getFileUri(getThumbnailFileName(photoId))
      : undefined;
  }

  /** Resolves with the file's URI, after a download unless it is cached. */
  async loadThumbnail(photoId: string): Promise<string> {
    const {api, files} = this.services;
    const fileName = getThumbnailFileName(photoId);
    if (!this.photoIds.has(photoId)) {
      await files.downloadFile(
        `${api.baseUrl}/photos/${photoId}/thumb`,
        fileName,
      );
    }
    this.photoIds.delete(photoId);
    this.photoIds.add(photoId);
    await this.removeThumbnails(
      [...this.photoIds].slice(0, -MAX_THUMBNAIL_COUNT),
    );
    return files.getFileUri(fileName);
  }

  /** Also writes the index, when photoIds is empty too. */
  async removeThumbnails(photoIds: string[]): Promise<void> {
    const {files, storage} = this.services;
    photoIds.forEach(photoId => this.photoIds.delete(photoId));
    writeStoredValue(storage, INDEX_FORMAT, [...this.photoIds]);
    await Promise.all(
      photoIds.map(photoId => files.deleteFile(getThumbnailFileName(photoId))),
    );
  }
}
