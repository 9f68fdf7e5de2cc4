import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createShareService } from './shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareStatement(overrides) {
  const file = { fileName: 'statement.csv', mimeType: 'text/csv', content: 'Date', ...overrides };
  return createShareService().shareFile(file);
}

test('shares the latest content when a name is reused', async () => {
  await shareStatement({ content: 'January' });

  await shareStatement({ content: 'February' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('February');
  expect(options.mimeType).toBe('text/csv');
});

test('keeps a name that holds path separators inside the cache directory', async () => {
  await shareStatement({ fileName: 'INV/42#1.csv' });

  expect(shareAsync.mock.lastCall[0]).toBe(new File(Paths.cache, 'Shared', 'INV-42-1.csv').uri);
});
