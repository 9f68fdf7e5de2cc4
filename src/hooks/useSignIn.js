import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { startSession } from '../stores/sessionStore';
import { useApi } from './useApi';

export function useRequestSignInCode(options) {
  const api = useApi();
  return useMutation({
    mutationFn: (email) => api.POST('/auth/code', { body: { email } }),
    ...options,
  });
}

export function useVerifySignInCode(options) {
  const api = useApi();
  const services = useServices();
  return useMutation({
    mutationFn: async ({ email, code }) =>
      startSession(await api.POST('/auth/verify', { body: { email, code } }), services),
    ...options,
  });
}
