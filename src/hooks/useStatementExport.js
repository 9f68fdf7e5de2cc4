import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { buildStatementFileName } from '../utils/statementPeriods';
import { useApi } from './useApi';
import { useSession } from './useSession';

// A financial year of entries can take longer than an ordinary request.
const DOWNLOAD_TIMEOUT_MS = 60_000;
const SHARE_FAILURE_MESSAGE = "We couldn't open the share sheet. Try again.";

/** Downloads the CSV for `{ from, to }` and shares it. A statement with no rows is not shared. */
export function useStatementExport() {
  const api = useApi();
  const { share } = useServices();
  const { business } = useSession();

  async function exportStatement({ from, to }) {
    const content = await api.GET('/statement', {
      params: { query: { from, to } },
      parseAs: 'text',
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    if (!hasDataRows(content)) {
      return { isEmpty: true };
    }
    const fileName = buildStatementFileName(business.name, { from, to });
    try {
      await share.shareFile({ fileName, mimeType: 'text/csv', content });
    } catch (cause) {
      throw new Error(SHARE_FAILURE_MESSAGE, { cause });
    }
    return { isEmpty: false };
  }

  return useMutation({ mutationFn: exportStatement });
}

function hasDataRows(csv) {
  return csv.trimEnd().includes('\n');
}
