import { isValidAbn } from './abn';
import { stripSeparators } from './identifiers';
import { parseAmount } from './money';

const ABN_PATTERN = /\bA\.?B\.?N\b[.: ]*(\d(?: ?\d){10})(?! ?\d)/gi;
const BSB_PATTERN = /\bBSB(?: (?:no|number))?[.: ]*(\d{3}[ -]?\d{3})(?![ -]?\d)/gi;
const ACCOUNT_PATTERN = /\b(?:account|acct?|a\/c)(?: (?:no|number))?[.: ]*(\d(?:[ -]?\d)+)/gi;
const INVOICE_NUMBER_PATTERN = /\binvoice (?:no\b|number\b|#)[.: ]*([a-z-]*\d[\w/-]*)/gi;
const AMOUNT_DUE_PATTERN = /\b(?:amount|balance) due[: ]*(?:AUD ?|A)?\$?([\d,]+\.\d\d)\b(?! ?CR)/gi;

/**
 * Picks the unmistakable values from recognised text: each follows its own label on one line, and
 * the invoice prints no other value under that label. The full parser is on the server.
 */
export function findPrefillFields(textBlocks, payerAbn) {
  const text = textBlocks.join('\n');
  const abns = listMatches(text, ABN_PATTERN).map(stripSeparators);
  const amounts = listMatches(text, AMOUNT_DUE_PATTERN).map((amount) => parseAmount(amount).cents);

  return {
    supplierAbn: getUniqueValue(abns.filter((abn) => isValidAbn(abn) && abn !== payerAbn)),
    invoiceNumber: getUniqueValue(listMatches(text, INVOICE_NUMBER_PATTERN)),
    bsb: getUniqueValue(listMatches(text, BSB_PATTERN).map(stripSeparators)),
    accountNumber: getUniqueValue(listBankAccounts(text)),
    amountCents: getUniqueValue(amounts),
  };
}

// "Account" also labels the customer's account, so only the BSB's line and the next one count.
function listBankAccounts(text) {
  return listMatches(text, /(\bBSB\b.*\n?.*)/gi)
    .flatMap((lines) => listMatches(lines, ACCOUNT_PATTERN))
    .map(stripSeparators);
}

function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

function getUniqueValue(values) {
  return new Set(values).size === 1 ? values[0] : undefined;
}
