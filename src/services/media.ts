/** Returns the URIs of temporary files, which the system can delete at any time. */
export interface PhotoPicker {
  /** Needs no permission. Returns an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Request the camera permission first. Returns null when the user cancels. */
  takePhoto(): Promise<string | null>;
}

export type ResizeOptions = {
  maxEdgePx: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
};

export type ResizedImage = {
  uri: string;
  sizeBytes: number;
  width: number;
  height: number;
};

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to a temporary file. Never scales
   * up. Rejects when uri cannot be decoded.
   */
  resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
}

/**
 * One flat directory that survives a restart. Persist file names, never URIs:
 * the path of the iOS container changes when the app is updated.
 */
export interface FileStore {
  /** Copies a result of resizeImage. Replaces fileName when it exists. */
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Rejects, and stores nothing, unless url answers 200 with a complete body. */
  downloadFile(url: string, fileName: string): Promise<void>;
  /** Does nothing when fileName does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** For CachedImage, which calls onError when fileName does not exist. */
  getFileUri(fileName: string): string;
  /** Returns a value for FormData.append only, or null when fileName does not exist. */
  getFormDataPart(fileName: string, contentType: string): Promise<Blob | null>;
}

/** The image fills its parent, which sets the size, the corners and the label. */
export type CachedImageProps = {
  uri: string;
  resizeMode: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
};
