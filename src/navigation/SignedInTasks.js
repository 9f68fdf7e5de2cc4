import { useInstalmentPlans } from '../hooks/useInstalments';
import { usePendingPhotoRecovery } from '../hooks/useInvoiceCapture';
import { useInvoiceDraftSync } from '../hooks/useInvoiceDraftSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePayments } from '../hooks/usePayments';
import { usePushNotifications } from '../hooks/usePushNotifications';

/** Background work that runs while a business is open, and continues across a business switch. */
export function SignedInTasks() {
  useLiveUpdates();
  usePushNotifications();
  useInvoiceDraftSync();
  usePendingPhotoRecovery();
  // A tab mounts when it is first opened. These keep its list cached for offline use before then.
  usePayments({});
  useInstalmentPlans('upcoming');
  return null;
}
