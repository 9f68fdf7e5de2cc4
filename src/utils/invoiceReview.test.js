import {
  buildFieldConfidence,
  buildInvoice,
  buildUnreadInvoice,
} from '../../dev/fakes/server/invoices';
import { listReviewIssues, resolveFormValues, resolveReadings } from './invoiceReview';

const PREFILL = { amountCents: 9900, bsb: '083004' };

function readWithConfidence(overrides) {
  return resolveReadings(buildInvoice({ fieldConfidence: buildFieldConfidence(overrides) }), {});
}

test.each(['extracting', 'failed'])('flags the prefill while the invoice is %s', (status) => {
  const readings = resolveReadings(buildUnreadInvoice({ status }), PREFILL);

  expect(readings.amountCents).toEqual({ text: '99.00', isFlagged: true });
});

test("prefers the server's result to the prefill", () => {
  const readings = resolveReadings(buildInvoice({ amountCents: 18000 }), PREFILL);

  expect(readings.amountCents).toEqual({ text: '180.00', isFlagged: false });
});

test('drops a prefilled value that the server did not find on the invoice', () => {
  expect(resolveReadings(buildInvoice({ bsb: '' }), PREFILL).bsb.text).toBe('');
});

test('keeps a field that the user cleared empty', () => {
  expect(resolveFormValues(readWithConfidence(), { supplierAbn: '' }).supplierAbn).toBe('');
});

test.each([
  [0.79, true],
  [0.8, false],
  [undefined, true],
])('confidence %p gives isFlagged=%p', (confidence, expected) => {
  expect(readWithConfidence({ bsb: confidence }).bsb.isFlagged).toBe(expected);
});

test.each([
  ['bsb', true],
  ['accountNumber', true],
  ['amountCents', true],
  ['supplierName', false],
  ['dueDate', false],
])('a flagged %s gives isBlocking=%p', (name, isBlocking) => {
  const issues = listReviewIssues(readWithConfidence({ [name]: 0.5 }), {});

  expect(issues).toEqual([{ name, kind: 'flagged', isBlocking }]);
});
