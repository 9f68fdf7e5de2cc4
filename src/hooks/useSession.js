import { useSessionStore } from '../stores/sessionStore';

export function useSession() {
  const { user, businesses, businessId } = useSessionStore();
  const business = businesses.find(({ id }) => id === businessId) ?? null;
  const role = business?.role ?? null;
  return {
    user,
    businesses,
    business,
    role,
    canMoveMoney: role === 'owner' || role === 'approver',
  };
}
