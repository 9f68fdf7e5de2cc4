import { formatCalendarDate } from './calendarDate';
import { formatAbn, formatBsb } from './identifiers';
import { invoiceSchema } from './invoiceSchema';
import { formatAmountInput } from './money';

const REVIEW_THRESHOLD = 0.8;
const REVIEWED_CONFIDENCE = 1;

// On-device OCR reports no confidence, so its values are always flagged.
const PREFILL_CONFIDENCE = 0.5;

/**
 * The form's fields in screen order. `noun` names a field inside a sentence. A wrong value in a
 * `requiresConfirmation` field would send money astray, so its flag blocks Continue.
 */
export const INVOICE_FIELDS = {
  supplierName: { label: 'Supplier', noun: 'supplier' },
  supplierAbn: { label: 'ABN', noun: 'ABN', formatValue: formatAbn },
  invoiceNumber: { label: 'Invoice number', noun: 'invoice number' },
  bsb: { label: 'BSB', noun: 'BSB', formatValue: formatBsb, requiresConfirmation: true },
  accountNumber: { label: 'Account number', noun: 'account number', requiresConfirmation: true },
  amountCents: {
    label: 'Amount',
    noun: 'amount',
    formatValue: formatAmountInput,
    requiresConfirmation: true,
  },
  gstCents: { label: 'GST included', noun: 'GST', formatValue: formatAmountInput },
  dueDate: {
    label: 'Due date',
    noun: 'due date',
    formatValue: (date) => formatCalendarDate(date, 'full'),
  },
};

export const INVOICE_FIELD_NAMES = Object.keys(INVOICE_FIELDS);

// Continue needs an edit or a confirmation of every other field until the server has a result.
const FILLABLE_FIELD_NAMES = ['supplierAbn', 'invoiceNumber', 'gstCents', 'dueDate'];

/** Converts an API value to the text that the form shows. */
export function formatFieldValue(name, value) {
  if (value === undefined || value === null || value === '') {
    return '';
  }
  const { formatValue = String } = INVOICE_FIELDS[name];
  return formatValue(value);
}

/** Adds the currency that an amount input shows outside its text. */
export function describeFieldText(name, text) {
  return INVOICE_FIELDS[name].formatValue === formatAmountInput ? `A$${text}` : text;
}

/** Returns typed text in its standard form, or unchanged when it is invalid. */
export function normaliseFieldText(name, text) {
  const result = invoiceSchema.shape[name].safeParse(text);
  return result.success ? formatFieldValue(name, result.data) : text;
}

/**
 * Returns `{ text, isFlagged }` by field name for what was read from the invoice. The on-device
 * prefill applies until the server has a result.
 */
export function resolveReadings(invoice, prefill) {
  const hasServerResult = Boolean(invoice) && !['extracting', 'failed'].includes(invoice.status);
  return Object.fromEntries(
    INVOICE_FIELD_NAMES.map((name) => {
      const text = formatFieldValue(name, hasServerResult ? invoice[name] : prefill[name]);
      const confidence = hasServerResult ? invoice.fieldConfidence[name] : PREFILL_CONFIDENCE;
      return [name, { text, isFlagged: text !== '' && (confidence ?? 0) < REVIEW_THRESHOLD }];
    }),
  );
}

/** Returns the form's text by field name. An edit, even an empty one, outranks a reading. */
export function resolveFormValues(readings, edits) {
  return Object.fromEntries(
    INVOICE_FIELD_NAMES.map((name) => [name, edits[name] ?? readings[name].text]),
  );
}

/**
 * Lists `{ name, kind, isBlocking }` in screen order for each field that needs the user. `kind` is
 * 'missing', 'invalid' or 'flagged'. Confirming a flagged value stores it as an edit.
 */
export function listReviewIssues(readings, edits) {
  const values = resolveFormValues(readings, edits);
  const schemaIssues = invoiceSchema.safeParse(values).error?.issues ?? [];
  const invalidNames = schemaIssues.map((issue) => issue.path[0]);

  return INVOICE_FIELD_NAMES.flatMap((name) => {
    if (invalidNames.includes(name)) {
      return { name, kind: values[name].trim() === '' ? 'missing' : 'invalid', isBlocking: true };
    }
    if (readings[name].isFlagged && edits[name] === undefined) {
      const isBlocking = Boolean(INVOICE_FIELDS[name].requiresConfirmation);
      return { name, kind: 'flagged', isBlocking };
    }
    return [];
  });
}

/** Lists the fields that neither `edits` nor an earlier review of `invoice` has set. */
export function listUntouchedFields(invoice, edits) {
  return FILLABLE_FIELD_NAMES.filter(
    (name) => edits[name] === undefined && invoice?.fieldConfidence[name] === undefined,
  );
}

/** Reports whether a review stored the field's value, which can then differ from what was read. */
export function isFieldReviewed(invoice, name) {
  return invoice?.fieldConfidence[name] === REVIEWED_CONFIDENCE;
}

export function listFlaggedFields(readings) {
  return INVOICE_FIELD_NAMES.filter((name) => readings[name].isFlagged);
}

const ISSUE_VERBS = { missing: 'Enter', invalid: 'Fix', flagged: 'Check' };

export function describeBlockingIssue({ name, kind }) {
  return `${ISSUE_VERBS[kind]} the ${INVOICE_FIELDS[name].noun} to continue`;
}

/** Reports whether the invoice can no longer be edited or paid from Review. */
export function isInvoiceReadOnly(invoice) {
  return invoice.isLocked || ['discarded', 'paid_externally'].includes(invoice.status);
}
