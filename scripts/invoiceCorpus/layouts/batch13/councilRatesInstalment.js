const {
  formatMoney,
  renderBlock,
  renderBox,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStrip,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Council',
  build: (data) => {
    const supplierName = `City of ${data.brand}`;
    const landValue = data.drawInteger(380, 940) * 1000;
    const generalRate = Math.round(landValue * 0.62);
    const annualTotal = generalRate + 61200 + 2500;
    const instalment = Math.floor(annualTotal / 400) * 100;
    const firstInstalment = annualTotal - 3 * instalment;
    const assessmentNumber = `${data.drawDigits(6)}-${data.drawDigits(1)}`;
    return {
      // The notice offers payment in full or by instalment, so both amounts are acceptable.
      expected: {
        invoiceNumber: null,
        supplierName: [supplierName],
        amountCents: [firstInstalment, annualTotal],
        gstCents: [0, null],
        bsb: null,
        accountNumber: null,
        dueDate: data.formatOffset(35, 'yyyy-MM-dd'),
      },
      style: 'font:8.5pt/1.5 DejaVu Sans;--accent:#1f6b45',
      pages: [
        [
          renderFilled(
            renderColumns(
              renderLines(
                `<h1>${supplierName}</h1>`,
                `ABN ${data.abn} &nbsp; ${data.street}, ${data.suburb}`,
              ),
              renderRight('<h2>RATES AND<br>CHARGES NOTICE</h2>'),
            ),
          ),
          renderColumns(
            renderBlock(
              'padding:24px 36px',
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
              `<small>R0_${data.drawDigits(6)}</small>`,
            ),
            renderPairs(
              {
                'ASSESSMENT NO.': assessmentNumber,
                'POSTING DATE': data.formatIssued(),
                'DUE DATE': `<b>${data.formatOffset(35)}</b>`,
                ENQUIRIES: data.phone,
              },
              'grid',
            ),
          ),
          renderBox(
            `<b>Description and situation of land rated</b><br>14 Harbour Lane, Lot 3 DP ${data.drawDigits(6)}. Category: Business`,
          ),
          renderTable(
            'figures banded',
            ['Particulars', 'Rateable value', 'Cents in $', 'Amount'],
            [
              [
                'Ordinary Rate - Business',
                landValue.toLocaleString('en-AU'),
                '0.620000',
                formatMoney(generalRate),
              ],
              ['Waste Management Charge', '1', '', '$612.00'],
              ['Stormwater Management', '1', '', '$25.00'],
              ['Arrears and interest', '', '', '$0.00'],
            ],
          ),
          renderStrip(
            {
              '1st Instalment': `${formatMoney(firstInstalment)}<br>${data.formatOffset(35)}`,
              '2nd Instalment': `${formatMoney(instalment)}<br>${data.formatOffset(126)}`,
              '3rd Instalment': `${formatMoney(instalment)}<br>${data.formatOffset(217)}`,
              '4th Instalment': `${formatMoney(instalment)}<br>${data.formatOffset(308)}`,
              'Or pay in full': `<b>${formatMoney(annualTotal)}</b><br>${data.formatOffset(35)}`,
            },
            'grid centred shaded',
          ),
          `<p>Rates and charges are not subject to GST. Please deduct any payments made since ${data.formatOffset(-6)}. Interest accrues daily at 10.5% p.a. on overdue amounts.</p>`,
          renderSlip(
            renderColumns(
              renderLines(
                '<h3>Payment advice</h3>',
                `Assessment ${assessmentNumber}`,
                `*${data.drawDigits(3)} ${data.customerNumber}`,
              ),
              renderBox(
                '<b>BPAY</b>',
                `Biller Code: ${data.serial}`,
                `Ref: ${data.customerNumber}`,
              ),
              renderPairs({
                '☐ First instalment': formatMoney(firstInstalment),
                '☐ Full payment': formatMoney(annualTotal),
                'Due date': data.formatOffset(35),
              }),
            ),
          ),
        ],
      ],
    };
  },
};
