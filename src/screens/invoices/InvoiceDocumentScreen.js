import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { QueryStates } from '../../components/QueryStates';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useShareInvoiceFile, useStoredFileUri } from '../../hooks/useInvoiceFile';
import { useInvoiceDraft } from '../../hooks/useInvoiceDraft';
import { PageSkeleton } from './PageSkeleton';
import { PageViewer } from './PageViewer';

function StoredFile({ fileName }) {
  const uri = useStoredFileUri(fileName);
  if (fileName.endsWith('.pdf')) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title="Waiting to upload"
        message="This PDF is saved on your phone. Its pages will show once it has uploaded."
      />
    );
  }
  return uri ? <PageViewer storedUri={uri} pageCount={1} /> : null;
}

function UploadedFile({ invoice, initialPageNumber, onShare }) {
  if (invoice.pages.length > 0) {
    return (
      <PageViewer
        invoice={invoice}
        pageCount={invoice.pages.length}
        initialPageNumber={initialPageNumber}
      />
    );
  }
  if (!invoice.fileUrl) {
    return (
      <EmptyState
        icon="create-outline"
        tone="neutral"
        title="No file for this invoice"
        message="Its details were typed in, so there is nothing to show."
      />
    );
  }
  if (invoice.isExtractionPending) {
    return (
      <LoadingState>
        <PageSkeleton />
      </LoadingState>
    );
  }
  return (
    <EmptyState
      icon="document-outline"
      tone="neutral"
      title="We can't show this file"
      message={[invoice.failureReason, 'You can open it in another app.'].filter(Boolean).join(' ')}
      actionLabel="Open the original"
      onAction={onShare}
    />
  );
}

export function InvoiceDocumentScreen({ route }) {
  const { draft, query } = useInvoiceDraft(route.params);
  const invoice = query.data;
  const shareFile = useShareInvoiceFile();
  const startSharing = () => shareFile.mutate(invoice);

  const shareButton = Boolean(invoice?.fileUrl) && (
    <IconButton
      icon="share-outline"
      color="primary"
      label="Share the original file"
      disabled={shareFile.isPending}
      onPress={startSharing}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={`Invoice ${invoice?.invoiceNumber ?? ''}`.trim()}
          action={shareButton}
        />
      }
      isScrollable={false}
      updatedAt={query.dataUpdatedAt}
    >
      {draft.fileName ? (
        <StoredFile fileName={draft.fileName} />
      ) : (
        <QueryStates query={query} skeleton={<PageSkeleton />}>
          {() => (
            <UploadedFile
              invoice={invoice}
              initialPageNumber={route.params.pageNumber}
              onShare={startSharing}
            />
          )}
        </QueryStates>
      )}
    </Screen>
  );
}
