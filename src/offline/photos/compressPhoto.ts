import type {ImageResizer, ResizedImage} from '@/services/media';

const MAX_EDGE_PX = 1600;
const MAX_SIZE_BYTES = 1_500_000;
const JPEG_QUALITIES = [82, 70, 55, 40, 25];

/** Returns the highest quality within MAX_SIZE_BYTES. Rejects when uri is not an image. */
export async function compressPhoto(
  imageResizer: ImageResizer,
  uri: string,
): Promise<ResizedImage> {
  for (const quality of JPEG_QUALITIES) {
    const image = await imageResizer.resizeImage(uri, {
      maxEdgePx: MAX_EDGE_PX,
      quality,
    });
    if (image.sizeBytes <= MAX_SIZE_BYTES) {
      return image;
    }
  }
  throw new Error(
    `photo exceeds ${MAX_SIZE_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`,
  );
}
