import { extractTextFromImage } from 'expo-text-extractor';

import { onDeviceOcr } from './onDeviceOcr';

jest.mock('expo-text-extractor', () => ({ isSupported: true, extractTextFromImage: jest.fn() }));

test.each([
  ['lines, as on iOS', ['BSB 062-184', 'Account 10458832']],
  ['blocks, as on Android', ['BSB 062-184\nAccount 10458832']],
])('reads fields from %s', async (_description, recognisedText) => {
  extractTextFromImage.mockResolvedValue(recognisedText);

  const actual = await onDeviceOcr.readFields('file:///cache/photo.jpg', {
    payerAbn: '25640218375',
  });

  expect(actual).toEqual({ bsb: '062184', accountNumber: '10458832' });
});

test('reads no field from an image without text', async () => {
  extractTextFromImage.mockResolvedValue([]);

  expect(await onDeviceOcr.readFields('file:///cache/photo.jpg', {})).toEqual({});
});
