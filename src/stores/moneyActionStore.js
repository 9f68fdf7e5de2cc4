import { createUserStore } from './createUserStore';

/**
 * Money requests whose outcome is not known yet, at most one for each business and scope. A record
 * is `{ idempotencyKey, businessId, scope, description, path, params, body }`.
 */
export const useMoneyActionStore = createUserStore(
  'moneyActions',
  (set) => ({
    records: [],
    addRecord: (record) => set(({ records }) => ({ records: [...records, record] })),
    removeRecord: (idempotencyKey) =>
      set(({ records }) => ({
        records: records.filter((record) => record.idempotencyKey !== idempotencyKey),
      })),
  }),
  { getSignOutWarning },
);

export function findRecord({ records }, businessId, scope) {
  return records.find((record) => record.businessId === businessId && record.scope === scope);
}

function getSignOutWarning({ records }) {
  if (records.length === 0) {
    return null;
  }
  const descriptions = records.map((record) => record.description).join('; ');
  return `Still unconfirmed: ${descriptions}. Check on the Wallet tab first, so that nothing is paid twice.`;
}
