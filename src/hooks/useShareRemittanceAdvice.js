import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { showToast } from '../stores/toastStore';
import { buildRemittanceAdvice } from '../utils/remittanceAdvice';
import { useSession } from './useSession';

/** A mutation that takes a payment whose payout has settled. It needs no connection. */
export function useShareRemittanceAdvice() {
  const { documentRenderer, share } = useServices();
  const { business } = useSession();

  return useMutation({
    mutationFn: async (payment) => {
      const file = await documentRenderer.renderDocument(buildRemittanceAdvice(payment, business));
      await share.shareFile(file);
    },
    onError: () => showToast("We couldn't share the advice. Try again.", { tone: 'danger' }),
  });
}
