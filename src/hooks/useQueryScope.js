import { useShallow } from 'zustand/react/shallow';

import { selectQueryScope, useSessionStore } from '../stores/sessionStore';

/** The `{ userId, businessId }` that starts every query key. */
export function useQueryScope() {
  return useSessionStore(useShallow(selectQueryScope));
}
