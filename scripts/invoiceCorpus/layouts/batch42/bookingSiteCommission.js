const { endOfMonth, format, startOfMonth, subMonths } = require('date-fns');

const {
  formatNumber,
  renderCentred,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderTable,
} = require('../../markup');

module.exports = {
  trade: 'Stays',
  build: (data) => {
    const invoiceNumber = `16${data.serial}${data.drawDigits(3)}`;
    const roomSales = data.drawInteger(9000, 28000) * 100;
    const [commission, paymentFee] = [Math.round(roomSales * 0.15), Math.round(roomSales * 0.011)];
    const gstCents = Math.round((commission + paymentFee) / 10);
    const amountCents = commission + paymentFee + gstCents;
    const month = subMonths(data.issueDate, 1);
    const period = [startOfMonth(month), endOfMonth(month)]
      .map((date) => format(date, 'dd/MM/yyyy'))
      .join(' - ');
    const formatAud = (cents) => `AUD ${formatNumber(cents)}`;
    return {
      expected: { invoiceNumber, amountCents, gstCents },
      style: 'font:9pt/1.35 DejaVu Serif',
      pages: [
        [
          renderColumns(
            `<div style="font:bold 22pt DejaVu Sans;color:#003580">${data.name}</div>`,
            renderRight(
              data.company,
              `Level 9, ${data.street}`,
              `${data.suburb}, Australia`,
              `ABN: ${data.abn.replace(/ /g, '')}`,
            ),
          ),
          renderColumns(
            renderLines('<br>', data.payer.name, data.payer.address, 'Australia'),
            renderPairs({
              'Accommodation number:': data.customerNumber,
              'ABN:': data.payer.abn.replace(/ /g, ''),
              'Invoice number:': invoiceNumber,
              'Date:': data.formatIssued(),
              'Period:': period,
            }),
          ),
          renderCentred('<h2 style="margin:30px">TAX INVOICE</h2>'),
          renderTable(
            'figures lined',
            ['Description', 'Room Sales', 'Commission'],
            [
              ['Reservations', formatAud(roomSales), formatAud(commission)],
              ['Payment service charge', '', formatAud(paymentFee)],
              [`10% GST on ${formatAud(commission + paymentFee)}`, '', formatAud(gstCents)],
              ['<b>Total amount due</b>', '', `<b>${formatAud(amountCents)}</b>`],
            ],
          ),
          `<p><b>Payment due by ${data.formatDue('MMMM d, yyyy')}</b></p><p>Please transfer the due amount to our bank account below. Be sure to include INVOICE ${invoiceNumber} and ACCOMMODATION NUMBER ${data.customerNumber} with your payment instructions.</p>`,
          renderLines(
            `${data.bank}, Sydney Branch`,
            `ACCOUNT HOLDER: ${data.company}`,
            `ACCOUNT: ${data.account}`,
            `BANK CODE (BSB): ${data.bsb.replace('-', '')}`,
            'ACCOUNT CURRENCY: AUD',
          ),
          renderFooter(
            '<small>PLEASE BE AWARE THAT OUR INVOICES ARE BASED ON DEPARTURE DATE AND NOT ON ARRIVAL DATE. No-shows must be marked in the extranet within 48 hours of check-out. Your reservation statement is under the Finance tab.</small>',
          ),
        ],
      ],
    };
  },
};
