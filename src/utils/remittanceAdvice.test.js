import { processingPlan } from '../../dev/fakes/server/paymentExamples';
import { buildRemittanceAdvice } from './remittanceAdvice';

const business = { name: 'Harbour Lane Cafe', abn: '56990417263' };

const buildAdvice = (overrides) =>
  buildRemittanceAdvice({ ...processingPlan, ...overrides }, business);

test.each(['Harbour Lane Cafe', 'INV-2041', 'A$3,840.00', '16 Dec 2026', 'ending 987'])(
  'states %s',
  (expected) => {
    expect(buildAdvice().html).toContain(expected);
  },
);

test.each([
  ['the full account number', '55120987'],
  ["the payer's total with the fee", '3,897.60'],
])('omits %s', (_name, text) => {
  expect(buildAdvice().html).not.toContain(text);
});

test('keeps markup in a supplier name as text', () => {
  const { html } = buildAdvice({ supplierName: 'A & B <b>Co</b>' });

  expect(html).toContain('A &#38; B &#60;b&#62;Co&#60;/b&#62;');
});

test('keeps path separators out of the file name', () => {
  expect(buildAdvice({ invoiceNumber: '2027/01 #4' }).name).toBe('Remittance-advice-2027-01-4');
});
