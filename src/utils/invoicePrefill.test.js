import { findPrefillFields } from './invoicePrefill';

const PAYER_ABN = '25640218375';

test('takes each value that follows its label', () => {
  const blocks = [
    'ABN: 56 990 417 263',
    'Invoice No. CD-10877',
    'Amount due $4,620.00',
    'BSB 062-184\nAccount No. 1045 8832',
  ];

  expect(findPrefillFields(blocks, PAYER_ABN)).toEqual({
    supplierAbn: '56990417263',
    invoiceNumber: 'CD-10877',
    amountCents: 462000,
    bsb: '062184',
    accountNumber: '10458832',
  });
});

test.each([
  ["the payer's own ABN", ['ABN 25 640 218 375']],
  ['an ABN that fails the checksum', ['ABN 56 990 417 264']],
  ['two different BSBs', ['BSB 062-184', 'BSB 083-004']],
  ['part of a longer number', ['BSB 062-1845']],
  ["the customer's account", ['Account No. 5512098', 'Thank you']],
  ['a total that may not be the amount due', ['Total $4,620.00']],
  ['a credit', ['Balance due $64.20 CR']],
  ['a value on another line', ['Amount due', '420.00']],
])('does not take %s', (_description, blocks) => {
  expect(findPrefillFields(blocks, PAYER_ABN)).toEqual({});
});
