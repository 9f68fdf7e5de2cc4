import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// The long side of a 12-megapixel photo. More adds upload time and no accuracy.
const MAX_SIDE_PIXELS = 4032;
const JPEG_QUALITY = 0.85;

export const imageConverter = {
  /** Resolves to the URI of an upright JPEG copy without metadata such as the photo's location. */
  async convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      const longSide = image.width > image.height ? 'width' : 'height';
      image = await context.resize({ [longSide]: MAX_SIDE_PIXELS }).renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    context.release();
    image.release();
    return result.uri;
  },
};
