import { detectFileType, findFileProblem } from './invoiceFile';

test.each([
  ['%PDF-1.7', 'pdf'],
  ['\r\n%PDF-1.4', 'pdf'],
  ['\xFF\xD8\xFF\xE1', 'jpg'],
  ['\x89PNG\r\n\x1A\n', 'png'],
  ['\x00\x00\x00\x18ftypheic', 'heic'],
  ['\x00\x00\x00\x18ftypmp42', null],
  ['GIF89a', null],
])('detects header %j as %p', (header, expected) => {
  expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(expected);
});

test('accepts a file of exactly 10 MB', () => {
  expect(findFileProblem({ type: 'pdf', byteCount: 10_485_760 })).toBeNull();
});

test.each([
  [{ type: 'pdf', byteCount: 10_485_761 }, 'That file is too large (10.1 MB).'],
  [{ type: null, byteCount: 0 }, 'That file is empty.'],
])('refuses %p', (file, expected) => {
  expect(findFileProblem(file).title).toBe(expected);
});
