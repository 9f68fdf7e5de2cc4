import { keepPreviousData } from '@tanstack/react-query';

import { resolveFormValues } from '../utils/invoiceReview';
import { invoiceSchema } from '../utils/invoiceSchema';
import { useBusinessQuery } from './useBusinessQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { useDraftEdits } from './useInvoiceDraft';

const CHECKED_FIELD_NAMES = [
  'supplierName',
  'supplierAbn',
  'bsb',
  'accountNumber',
  'invoiceNumber',
];
const DEBOUNCE_MS = 400;

/**
 * Compares the review form's valid values with earlier invoices and payments. Callers share one
 * request. `isCurrent` is false while `result` belongs to earlier values.
 */
export function useInvoiceCheck({ draft: { id, invoiceId }, readings }) {
  const values = resolveFormValues(readings, useDraftEdits(id));
  const entries = CHECKED_FIELD_NAMES.map((name) => [
    name,
    invoiceSchema.shape[name].safeParse(values[name]).data,
  ]);
  const currentJson = JSON.stringify(
    Object.fromEntries([['invoiceId', invoiceId], ...entries].filter(([, value]) => value)),
  );
  const checkedJson = useDebouncedValue(currentJson, DEBOUNCE_MS);
  const body = JSON.parse(checkedJson);

  const query = useBusinessQuery('/invoice-checks', {
    params: body,
    fetchData: (api, signal) => api.POST('/invoice-checks', { body, signal }),
    enabled: checkedJson !== '{}',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return {
    result: query.data,
    checkedValues: body,
    isCurrent: currentJson === checkedJson && !query.isPlaceholderData,
    isError: query.isError,
  };
}
