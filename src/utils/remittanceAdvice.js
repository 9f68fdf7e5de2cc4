import { formatCalendarDate } from './calendarDate';
import { formatAbn, formatBsb } from './identifiers';
import { formatMoney } from './money';

const VISIBLE_ACCOUNT_DIGIT_COUNT = 3;
const MAX_FILE_NAME_LENGTH = 80;

const STYLESHEET = `
  body { margin: 56px; font: 15px/1.5 -apple-system, Roboto, Helvetica, sans-serif; color: #1C1C1E; }
  h1 { margin: 0; font-size: 17px; color: #2563EB; }
  .amount { margin: 24px 0 0; font-size: 36px; font-weight: 700; }
  table { width: 100%; margin: 32px 0; border-collapse: collapse; }
  th, td { padding: 12px 0; border-top: 1px solid #E5E7EB; vertical-align: top; }
  th { width: 35%; text-align: left; font-weight: 400; }
  td { text-align: right; font-weight: 600; overflow-wrap: anywhere; }
  th, .note { color: #5B6472; }
  .note { margin: 0; }`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function listRows(payment, business) {
  const accountEnding = payment.accountNumber.slice(-VISIBLE_ACCOUNT_DIGIT_COUNT);
  return [
    ['From', business.name],
    ['Payer ABN', formatAbn(business.abn)],
    ['To', payment.supplierName],
    ['Invoice number', payment.invoiceNumber],
    ['Payment date', formatCalendarDate(payment.payout.date, 'medium')],
    ['Paid into', `BSB ${formatBsb(payment.bsb)}, account ending ${accountEnding}`],
  ];
}

/**
 * Builds the supplier's record of a settled payout. It shows what the supplier received, and
 * nothing of the payer's plan or fee.
 */
export function buildRemittanceAdvice(payment, business) {
  const rows = listRows(payment, business).map(
    ([label, value]) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`,
  );
  const html = `<!DOCTYPE html>
<html lang="en-AU">
<head><meta charset="utf-8"><title>Remittance advice</title><style>${STYLESHEET}</style></head>
<body>
<h1>Remittance advice</h1>
<p class="amount">${formatMoney(payment.principalCents)}</p>
<p class="note">Paid by bank transfer</p>
<table>${rows.join('')}</table>
<p class="note">Sent with Billwren. Look for the invoice number on your bank statement.</p>
</body>
</html>`;
  const name = `Remittance-advice-${payment.invoiceNumber}`.replace(/[^\w-]+/g, '-');
  return { name: name.slice(0, MAX_FILE_NAME_LENGTH), html };
}
