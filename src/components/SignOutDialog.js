import { useSignOut } from '../hooks/useSignOut';
import { getSignOutWarnings } from '../stores/createUserStore';
import { ConfirmDialog } from './ConfirmDialog';

export function SignOutDialog({ isVisible, onClose }) {
  const signOut = useSignOut();
  const warnings = getSignOutWarnings();

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out of Billwren?"
      message="Everything saved on this phone is removed. Scheduled payments still go ahead."
      errorMessage={warnings.join(' ')}
      confirmLabel={warnings.length > 0 ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    />
  );
}
