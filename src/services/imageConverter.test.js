import { ImageManipulator } from 'expo-image-manipulator';

import { imageConverter } from './imageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///cache/copy.${format}` }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('saves a 12-megapixel HEIC as a JPEG of the same size', async () => {
  const context = mockImage({ width: 3024, height: 4032 });

  const actual = await imageConverter.convertToJpeg('file:///cache/photo.heic');

  expect(actual).toBe('file:///cache/copy.jpeg');
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  [{ width: 6048, height: 8064 }, { height: 4032 }],
  [{ width: 8064, height: 6048 }, { width: 4032 }],
])('reduces the long side of %p', async (size, expected) => {
  const context = mockImage(size);

  await imageConverter.convertToJpeg('file:///cache/photo.heic');

  expect(context.resize).toHaveBeenCalledWith(expected);
});
