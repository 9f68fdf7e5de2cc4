import { accountHandlers } from './account';
import { instalmentHandlers } from './instalments';
import { invoiceHandlers } from './invoices';
import { paymentHandlers } from './payments';
import { walletHandlers } from './wallet';

/**
 * The default handler of each route, keyed by `METHOD /path` as openapi.yaml spells it. A handler
 * takes `{ params, query, headers, body }` and returns a JSON body, a `Response` or nothing.
 */
export const defaultHandlers = {
  ...accountHandlers,
  ...instalmentHandlers,
  ...invoiceHandlers,
  ...paymentHandlers,
  ...walletHandlers,
};
