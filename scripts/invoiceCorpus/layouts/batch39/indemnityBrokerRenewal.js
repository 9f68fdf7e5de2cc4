const {
  formatMoney,
  renderBox,
  renderColumns,
  renderPairs,
  renderSlip,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const invoiceNumber = `I0${data.serial}4`;
    const premium = data.drawInteger(9000, 32000) * 10;
    const gstCents = premium / 10 + 1500;
    const stampDuty = Math.round(premium * 1.1 * 0.05);
    const amountCents = premium + 15000 + gstCents + stampDuty;
    return {
      expected: {
        invoiceNumber,
        amountCents,
        gstCents,
        supplierName: [data.name, data.holdingCompany, 'The Brokerage Unit Trust'],
      },
      style: 'font:9pt Liberation Sans;--accent:#0c4a7a',
      pages: [
        [
          renderColumns(
            `<h1 style="font-family:C059;color:var(--accent)">${data.name}</h1>`,
            `<small>${data.holdingCompany} ATF The Brokerage Unit Trust<br>T/as ${data.name}<br>ABN ${data.abn} &ensp; AFSL ${data.drawDigits(6)}<br>${data.street}, ${data.suburb}</small>`,
          ),
          renderColumns(
            `<p>You are reminded that the policy below falls due for renewal<br>at 4.00pm on ${data.formatOffset(35)}.</p><br>${data.payer.name}<br>${data.payer.address}`,
            renderBox(
              '<h3>RENEWAL TAX INVOICE</h3><small>This document will be a tax invoice for GST when you make payment</small>',
              renderPairs({
                'Invoice Date:': data.formatIssued(),
                'Invoice No:': invoiceNumber,
                'Our Reference:': 'HARBOURLA',
                'Account Manager:': data.person,
              }),
            ),
          ),
          renderBox(
            renderPairs({
              '<b>Class of Policy:</b>': 'Professional Indemnity - Advertising and Media',
              '<b>Insurer:</b>': `Meridian Pacific Underwriting Ltd, ABN ${data.drawAbn()}`,
              '<b>Policy No:</b>': `PI-${data.drawDigits(8)}`,
              '<b>Period of Cover:</b>': `From ${data.formatOffset(35)} to ${data.formatOffset(400)}`,
              '<b>Limit:</b>': '$2,000,000 any one claim, excess $2,500',
            }),
          ),
          `<table class="table grid centred shaded"><tr><th>Premium<th>U'writer Levy<th>Fire Levy<th>GST<th>Stamp Duty<th>Broker Fee
          <tr><td>${formatMoney(premium)}<td>$0.00<td>$0.00<td>${formatMoney(gstCents)}<td>${formatMoney(stampDuty)}<td>$150.00</table>`,
          renderTotals({ TOTAL: amountCents }, formatMoney, 'grid'),
          `<p><b>YOUR DUTY OF DISCLOSURE</b><br><small>Before you renew you must tell the insurer anything that you know may affect its decision to insure you. This is a claims made policy. Monthly premium funding is available on request. Our credit terms are ${data.termDays} days from the invoice date.</small></p>`,
          renderSlip(
            renderColumns(
              `<b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>Ref: 40${data.drawDigits(14)}<p><b>EFT to our trust account</b><br>BSB: ${data.bsb} &ensp; Acct: ${data.account}</p>`,
              renderPairs({
                'Our Reference:': 'HARBOURLA',
                'Invoice No:': invoiceNumber,
                'Due Date:': data.formatDue(),
                '<b>AMOUNT DUE</b>': `<b>${formatMoney(amountCents)}</b>`,
              }),
            ),
          ),
        ],
      ],
    };
  },
};
