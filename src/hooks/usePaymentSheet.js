import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Returns the device payment sheet's name, and whether this phone can show it. */
export function usePaymentSheet() {
  const { paymentSheet } = useServices();
  const availability = useQuery({
    queryKey: ['paymentSheetAvailability'],
    queryFn: () => paymentSheet.checkAvailability(),
    networkMode: 'always',
    retry: false,
    meta: { isPersisted: false },
  });

  return {
    name: paymentSheet.name,
    // Assumed while the check runs, so that the usual case does not flicker.
    isAvailable: availability.data ?? availability.isPending,
    requestPayment: paymentSheet.requestPayment,
  };
}
