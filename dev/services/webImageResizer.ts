import type {ImageResizer} from '@/services/media';

export const webImageResizer: ImageResizer = {
  async resizeImage(uri, {maxEdgePx, quality}) {
    const image = new Image();
    image.src = uri;
    await image.decode();

    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const width = Math.max(1, Math.round(image.width * scale));
    const height = Math.max(1, Math.round(image.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return {
      uri: URL.createObjectURL(blob),
      sizeBytes: blob.size,
      width,
      height,
    };
  },
};
