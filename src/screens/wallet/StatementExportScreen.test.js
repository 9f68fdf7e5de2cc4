import { screen, waitFor } from '@testing-library/react-native';

import { STATEMENT_HEADER, buildStatementResponse } from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { StatementExportScreen } from './StatementExportScreen';

async function renderExport() {
  const shareFile = jest.fn();
  const view = await renderScreen(StatementExportScreen, { services: { share: { shareFile } } });
  await screen.findByText('Period');
  return { ...view, shareFile };
}

const pressExport = (user) => user.press(screen.getByRole('button', { name: 'Export CSV' }));

test("shares the chosen period's statement as a CSV file", async () => {
  const { user, server, shareFile } = await renderExport();
  await user.press(screen.getByRole('radio', { name: /Last month/ }));

  await pressExport(user);

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(server.getRequests('GET /statement')[0].query).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
  expect(shareFile.mock.calls[0][0]).toMatchObject({
    fileName: 'harbour-lane-cafe-statement-2026-12-01-to-2026-12-31.csv',
    mimeType: 'text/csv',
  });
});

test('does not share a statement with no rows', async () => {
  const { user, server, shareFile } = await renderExport();
  server.setResponse('GET /statement', () => buildStatementResponse(STATEMENT_HEADER));

  await pressExport(user);

  expect(await screen.findByText('Nothing to export.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('says so when the share sheet fails', async () => {
  const { user, shareFile } = await renderExport();
  shareFile.mockRejectedValue(new Error('ERR_SHARING_FAILED'));

  await pressExport(user);

  expect(await screen.findByText("We couldn't open the share sheet. Try again.")).toBeOnTheScreen();
});
