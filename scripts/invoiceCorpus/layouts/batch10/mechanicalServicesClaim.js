const {
  formatMoney,
  renderBlock,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Air Conditioning',
  build: (data) => {
    const stages = ['Kitchen exhaust', 'Ductwork', 'Split systems', 'Controls'].map((name) => ({
      name,
      value: data.drawInteger(20, 90) * 20000,
      percentage: data.drawInteger(9, 18) * 5,
    }));
    const claim = stages.reduce(
      (sum, stage) => sum + (stage.value * (stage.percentage - 30)) / 100,
      0,
    );
    const subtotal = claim * 0.95;
    const gst = Math.round(subtotal / 10);
    const total = Math.round(subtotal) + gst;
    const header = renderColumns(
      `<h2 style="color:var(--accent)">${data.name}</h2>`,
      renderRight(
        data.street,
        data.suburb,
        `Tel. ${data.phone}`,
        `ABN ${data.abn}`,
        `Licence # AU${data.drawDigits(5)}`,
      ),
    );
    const title = renderFilled(`<h2>TAX INVOICE NO. ${data.serial}</h2>`);
    const renderPageNumber = (pageNumber) =>
      renderFooter(renderRight(`<small>Page ${pageNumber}/2</small>`));
    return {
      expected: { invoiceNumber: data.serial, amountCents: total, gstCents: gst },
      style: 'font:9pt Liberation Sans;--accent:#0e4a7b',
      pages: [
        [
          header,
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderBlock(
              'width:105mm',
              renderStrip(
                {
                  'PLEASE PAY BY': data.formatDue(),
                  AMOUNT: formatMoney(total),
                  'INVOICE DATE': data.formatIssued(),
                },
                'banded grid centred',
              ),
            ),
          ),
          title,
          renderPairs({
            '<b>Job No.:</b>': data.drawDigits(5),
            '<b>Site:</b>': '14 Harbour Lane Pyrmont',
            '<b>Order No.:</b>': `PO${data.drawDigits(6)}`,
            '<b>Claim No.:</b>': 2,
          }),
          '<p><b>Description</b><br>Progress claim for mechanical services to kitchen extension as per accepted quotation.</p>',
          renderTable(
            'figures lined shaded',
            ['Cost Centre', 'Contract Value', 'Claimed to Date', 'Previous Claims', 'This Claim'],
            stages.map(({ name, value, percentage }) => [
              name,
              formatMoney(value),
              `${percentage}%`,
              formatMoney((value * 30) / 100),
              formatMoney((value * (percentage - 30)) / 100),
            ]),
          ),
          renderTotals({
            'This Claim ex GST': claim,
            'Less Retention (5%)': `-${formatMoney(claim / 20)}`,
            'Sub-Total ex GST': Math.round(subtotal),
            GST: gst,
            'Total inc GST': total,
            'Amount Applied': 0,
            'Balance Due': total,
          }),
          '<p><i>This is a payment claim made under the Building and Construction Industry Security of Payment Act 1999 (NSW).</i></p>',
          renderPageNumber(1),
        ],
        [
          header,
          title,
          '<br>',
          renderColumns('<h2>How To Pay</h2>', `<b>INVOICE NO. ${data.serial}</b>`),
          renderColumns(
            renderLines(
              '<b>Mail</b>',
              'Detach this section and mail cheque to:',
              data.company,
              data.street,
              data.suburb,
            ),
            renderLines(
              '<b>Credit Card (MasterCard or Visa)</b>',
              'Card No. ____ ____ ____ ____',
              'Expiry Date __ /__ CCV ___',
            ),
            renderLines(
              '<b>Direct Deposit</b>',
              renderPairs({
                Bank: data.bank,
                'Acc. Name': data.name,
                BSB: data.bsb,
                'Acc. No.': data.account,
              }),
            ),
          ),
          renderBlock(
            'border-top:1px dashed',
            renderColumns(
              `<b>NAME:</b> ${data.payer.name}`,
              `<b>DUE DATE:</b> ${data.formatDue()}`,
              `<b>AMOUNT DUE:</b> ${formatMoney(total)}`,
            ),
          ),
          renderPageNumber(2),
        ],
      ],
    };
  },
};
