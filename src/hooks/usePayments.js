import { keepPreviousData, useMutation } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import { useApi } from './useApi';
import { useBusinessCache, useBusinessQuery, usePagedBusinessQuery } from './useBusinessQuery';
import { useIsOnline } from './useIsOnline';
import { useMoneyAction } from './useMoneyAction';

const PAYMENT_PATH = '/payments/{id}';
const TRANSIENT_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

/** The prefix of the scope of every money action on the payment. */
export function getPaymentScope(paymentId) {
  return `payment/${paymentId}`;
}

export function usePayments({ state, search }) {
  const isOnline = useIsOnline();
  return usePagedBusinessQuery('/payments', {
    params: { query: { state, search: search || undefined } },
    ...(search && TRANSIENT_QUERY_OPTIONS),
    // Offline, the previous results would stay on screen under a search that never ran.
    placeholderData: search && isOnline ? keepPreviousData : undefined,
  });
}

export function usePayment(paymentId) {
  return useBusinessQuery(PAYMENT_PATH, {
    params: { path: { id: paymentId } },
    enabled: Boolean(paymentId),
  });
}

/** Returns a function that caches a payment from a response, so that its screen opens current. */
export function useCachePayment() {
  const cache = useBusinessCache();
  return (payment) => cache.setData(PAYMENT_PATH, { path: { id: payment.id } }, payment);
}

/** `options` is `{ mode, termDays, firstDate }`. A null `invoiceId` defers the request. */
export function usePaymentQuote(invoiceId, options, action) {
  const body = { invoiceId, ...options };
  return useQuoteQuery('/payment-quotes', {
    params: body,
    fetchData: (api, signal) => api.POST('/payment-quotes', { body, signal }),
    enabled: invoiceId !== null && !isSubmitted(action),
  });
}

/** Quotes a new date or a retry. Without `date`, the server uses the earliest business day. */
export function usePaymentDateQuote(paymentId, date, action) {
  return useQuoteQuery('/payments/{id}/date-quote', {
    params: { path: { id: paymentId }, query: { date } },
    enabled: !isSubmitted(action),
  });
}

// The server refuses a quote once its money action has succeeded, so it is not refetched then.
function isSubmitted(action) {
  return action.isPending || Boolean(action.result);
}

// The previous quote stays on screen, as `isPlaceholderData`, while the next one loads.
function useQuoteQuery(path, options) {
  const query = useBusinessQuery(path, {
    ...options,
    ...TRANSIENT_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });
  const isOnline = useIsOnline();
  const isOutdated = query.isPlaceholderData ? !isOnline : query.error?.kind === 'refused';
  return isOutdated ? { ...query, data: undefined } : query;
}

/** A money action on an existing payment. `operation` is 'cancel', 'reschedule' or 'retry'. */
export function usePaymentAction(paymentId, operation, { onSuccess }) {
  const cachePayment = useCachePayment();
  const action = useMoneyAction(`${getPaymentScope(paymentId)}/${operation}`, {
    onSuccess: (payment) => {
      cachePayment(payment);
      onSuccess(payment);
    },
  });
  const target = { path: `${PAYMENT_PATH}/${operation}`, params: { path: { id: paymentId } } };
  return { ...action, submitRequest: (request) => action.submitRequest({ ...target, ...request }) };
}

/** Saving again updates the invoice's one draft, so the key need not outlive the request. */
export function useSaveDraftPayment() {
  const api = useApi();
  const cache = useBusinessCache();
  return useMutation({
    mutationFn: (body) =>
      api.POST('/payments', { body: { ...body, isDraft: true }, idempotencyKey: uuid.v4() }),
    onSettled: () => {
      cache.invalidate();
    },
  });
}
