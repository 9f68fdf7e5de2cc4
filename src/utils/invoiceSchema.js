import { z } from 'zod';

import { isValidAbn } from './abn';
import { accountNumberSchema, bsbSchema } from './bankDetails';
import { stripSeparators } from './identifiers';
import { createAmountSchema } from './money';
import { parseTypedDate } from './typedDate';

const MIN_AMOUNT_CENTS = 100;
const MAX_AMOUNT_CENTS = 100_000_000;
const ABN_LENGTH_MESSAGE = 'An ABN has 11 digits.';

const abnSchema = z
  .string()
  .overwrite(stripSeparators)
  .regex(/^\d*$/, 'Use digits only.')
  .min(11, ABN_LENGTH_MESSAGE)
  .max(11, ABN_LENGTH_MESSAGE)
  .refine(isValidAbn, "This isn't a valid ABN. Correct it or clear it.");

const dateSchema = z.string().transform((text, context) => {
  const { date, error } = parseTypedDate(text);
  if (error) {
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  }
  return date;
});

function createTextSchema(requiredMessage, maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, requiredMessage)
    .max(maxLength, `Use up to ${maxLength} characters.`);
}

/** Wraps `schema` so that blank text is valid and becomes null. */
function allowBlank(schema) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Converts the review form's text to the API's `InvoiceFields`. */
export const invoiceSchema = z.object({
  supplierName: createTextSchema("Enter the supplier's name.", 200),
  supplierAbn: allowBlank(abnSchema),
  invoiceNumber: createTextSchema('Enter the invoice number.', 60),
  bsb: bsbSchema,
  accountNumber: accountNumberSchema,
  amountCents: createAmountSchema({ minCents: MIN_AMOUNT_CENTS, maxCents: MAX_AMOUNT_CENTS }),
  // GST is what is printed, so after a deposit it can exceed the amount that is still due.
  gstCents: allowBlank(createAmountSchema({ minCents: 0, maxCents: MAX_AMOUNT_CENTS })),
  dueDate: allowBlank(dateSchema),
});
