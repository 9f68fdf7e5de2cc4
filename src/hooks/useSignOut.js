import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { eraseSession, suspendSession } from '../stores/sessionStore';
import { useApi } from './useApi';

const REVOKE_TIMEOUT_MS = 4_000;

/** Revokes the session if the server answers, and leaves it on this phone in any case. */
export function useSignOut({ keepsDrafts = false } = {}) {
  const api = useApi();
  const services = useServices();
  return useMutation({
    mutationFn: () => api.POST('/auth/sign-out', { timeoutMs: REVOKE_TIMEOUT_MS }),
    onSettled: () => (keepsDrafts ? suspendSession(services, 'locked') : eraseSession(services)),
  });
}
