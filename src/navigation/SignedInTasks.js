import { usePendingPhotoRecovery } from '../hooks/useInvoiceCapture';
import { useInvoiceDraftSync } from '../hooks/useInvoiceDraftSync';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushNotifications } from '../hooks/usePushNotifications';

/** Background work that runs while a business is open, and continues across a business switch. */
export function SignedInTasks() {
  useLiveUpdates();
  usePushNotifications();
  useInvoiceDraftSync();
  usePendingPhotoRecovery();
  return null;
}
