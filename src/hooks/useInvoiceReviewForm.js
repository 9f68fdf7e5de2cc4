import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../context/ServicesContext';
import { getDraft, isFileRefused, saveDraft } from '../stores/invoiceDraftStore';
import {
  INVOICE_FIELD_NAMES,
  formatFieldValue,
  listFlaggedFields,
  listUntouchedFields,
  normaliseFieldText,
  resolveFormValues,
  resolveReadings,
} from '../utils/invoiceReview';
import { invoiceSchema } from '../utils/invoiceSchema';

const resolver = zodResolver(invoiceSchema);

function getEdits(draftId) {
  return getDraft(draftId)?.edits ?? {};
}

function mapFields(names, getText) {
  return Object.fromEntries(names.map((name) => [name, getText(name)]));
}

// The resolver is asynchronous, and would show an invalid reading as valid for one frame.
function fillField(form, name, text) {
  const issue = invoiceSchema.shape[name].safeParse(text).error?.issues[0];
  form.setValue(name, text);
  if (issue) {
    form.setError(name, { type: issue.code, message: issue.message });
  } else {
    form.clearErrors(name);
  }
}

/**
 * The review form. It stores each edit on the draft, and fills unedited fields as readings arrive.
 * `invoice` is undefined until the server has the invoice.
 */
export function useInvoiceReviewForm(draft, invoice) {
  const { invoiceFiles } = useServices();
  const { id, businessId, invoiceId, prefill } = draft;
  const readings = useMemo(() => resolveReadings(invoice, prefill), [invoice, prefill]);
  const [defaultValues] = useState(() => {
    const values = resolveFormValues(readings, getEdits(id));
    return mapFields(INVOICE_FIELD_NAMES, (name) => normaliseFieldText(name, values[name]));
  });
  const form = useForm({ resolver, defaultValues, mode: 'onChange' });

  useEffect(() => {
    const edits = getEdits(id);
    for (const name of INVOICE_FIELD_NAMES) {
      fillField(form, name, edits[name] === undefined ? readings[name].text : form.getValues(name));
    }
  }, [form, id, readings]);

  /** An edit withdraws an earlier Continue that the server has not received yet. */
  function saveEdit(name, text) {
    const edits = { ...getEdits(id), [name]: text };
    const failure = draft.fileName ? draft.failure : null;
    saveDraft({ id, businessId, invoiceId, edits, reviewedFields: null, failure });
  }

  function confirmValue(name, text) {
    saveEdit(name, text);
    fillField(form, name, text);
  }

  /**
   * Queues `fields` for the server, and returns the params of the payment options route. Before the
   * extraction result, the untouched fields do not become edits, so that the result can fill them.
   */
  function acceptReview(fields) {
    const hasEdits = Object.keys(getEdits(id)).length > 0;
    const hasFlags = listFlaggedFields(readings).length > 0;
    if (invoice?.status === 'ready' && !hasEdits && !hasFlags) {
      return { invoiceId };
    }
    const fileName = isFileRefused(draft) ? null : draft.fileName;
    const isResultPending = Boolean(fileName) || invoice?.isExtractionPending;
    const untouchedFields = isResultPending ? listUntouchedFields(invoice, getEdits(id)) : [];
    const acceptedNames = INVOICE_FIELD_NAMES.filter((name) => !untouchedFields.includes(name));
    const edits = mapFields(acceptedNames, (name) => formatFieldValue(name, fields[name]));
    const reviewedFields = isResultPending ? { ...fields, untouchedFields } : fields;
    saveDraft({ id, businessId, invoiceId, edits, reviewedFields, fileName, failure: null });
    if (fileName !== draft.fileName) {
      invoiceFiles.deleteFile(draft.fileName);
    }
    return { draftId: id };
  }

  return { form, draft, invoice, readings, saveEdit, confirmValue, acceptReview };
}
