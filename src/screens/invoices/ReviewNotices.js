import { useNavigation } from '@react-navigation/native';

import { InvoiceWarningNotices } from '../../components/InvoiceWarningNotices';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isFileRefused, removeDraft, retryDrafts } from '../../stores/invoiceDraftStore';
import { InvoiceMenu } from './InvoiceMenu';

function SyncFailureNotice({ draft }) {
  const navigation = useNavigation();
  const { invoiceFiles } = useServices();
  const isOnline = useIsOnline();
  const { message, isPermanent } = draft.failure;

  function removeUpload() {
    navigation.goBack();
    removeDraft(draft.id, invoiceFiles);
  }

  if (isFileRefused(draft)) {
    return (
      <Notice
        tone="danger"
        title="We couldn't upload this file."
        message={`${message} You can enter the details and continue without it.`}
        actionLabel="Remove this upload"
        onAction={removeUpload}
      />
    );
  }
  if (isPermanent) {
    return <Notice tone="danger" title="These details weren't saved." message={message} />;
  }
  return (
    isOnline && (
      <Notice
        tone="warning"
        title="Not sent yet."
        message={message}
        actionLabel="Try again"
        onAction={retryDrafts}
      />
    )
  );
}

export function ReviewNotices({ draft, invoice }) {
  return (
    <>
      {draft.failure && <SyncFailureNotice draft={draft} />}
      {invoice?.status === 'failed' && (
        <Notice
          tone="warning"
          title={invoice.failureReason ?? "We couldn't read this invoice."}
          message="Enter the details below."
        />
      )}
      {Boolean(invoice?.senderEmail) && (
        <Notice
          icon="mail"
          title={`Emailed by ${invoice.senderEmail}.`}
          message="A sender can be faked, so check that you expected it."
        />
      )}
      <InvoiceWarningNotices warnings={invoice?.warnings} />
      {invoice?.warnings.length > 0 && <InvoiceMenu draft={draft} isInline />}
    </>
  );
}
