const {
  formatMoney,
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFilled,
  renderFooter,
  renderLines,
  renderPairs,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Telecom',
  build: (data) => {
    const services = [
      [`Business nbn 100/40 AVC${data.drawDigits(9)}`, 11900],
      [`Hosted voice ${data.phone}`, 3495],
      [`Mobile 60GB ${data.mobile}`, 4500],
    ];
    const calls = Array.from({ length: 26 }, (_, index) => ({
      date: data.formatOffset(index - 29, 'dd MMM'),
      number: `02 5550 ${data.drawDigits(4)}`,
      minutes: data.drawInteger(1, 24),
    }));
    const callCharges = calls.reduce((sum, call) => sum + call.minutes * 12, 0);
    const total = 19895 + callCharges - 1000;
    const gst = Math.round(total / 11);
    const invoiceNumber = `${data.customerNumber}-${data.drawInteger(11, 64)}`;
    const renderHeader = (pageNumber) =>
      renderBlock(
        'border-bottom:3px solid var(--accent);margin-bottom:18px;text-align:right',
        `<small>Account ${data.customerNumber} &nbsp; Page ${pageNumber} of 3</small>`,
      );
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font:11pt Liberation Sans Narrow;--accent:#5b2a86',
      pages: [
        [
          renderHeader(1),
          renderColumns(
            renderLines(
              `<h1>${data.name}</h1>`,
              `${data.company} ABN ${data.abn}`,
              `<p>The Manager<br>${data.payer.name}<br>${data.payer.address}</p>`,
            ),
            renderLines(
              '<h2>TAX INVOICE</h2>',
              renderPairs(
                {
                  'Bill Number': invoiceNumber,
                  'Account Number': data.customerNumber,
                  'Bill Issued': data.formatIssued('dd MMM yyyy'),
                  'Billing Enquiries': '1300 975 707',
                },
                'striped',
              ),
            ),
          ),
          renderStrip(
            {
              'Opening Balance': formatMoney(data.previous),
              'We Received': `-${formatMoney(data.previous)}`,
              Adjustments: '$0.00',
              'New Charges': formatMoney(total),
              'Total Owing': `<h2>${formatMoney(total)}</h2>`,
            },
            'banded centred lined',
          ),
          renderTotals({
            'Service and equipment': 19895,
            'Call charges': callCharges,
            'Bundle discount': '$10.00 CR',
            'GST included in new charges': gst,
            'Total of this bill': total,
          }),
          renderFooter(
            renderFilled(
              `<h3>You're on AutoPay</h3>We will debit ${formatMoney(total)} from your nominated account ending in ${data.drawDigits(3)} on ${data.formatDue('dd MMM yyyy')}. Other ways to pay are on the next page.`,
            ),
          ),
        ],
        [
          renderHeader(2),
          '<h2>Service summary</h2>',
          renderTable(
            'figures lined',
            ['Service', 'Period', 'Incl. GST'],
            services.map(([name, amount]) => [
              name,
              `${data.formatIssued('dd MMM')} to ${data.formatOffset(29, 'dd MMM')}`,
              formatMoney(amount),
            ]),
          ),
          '<h2>Ways to pay</h2>',
          renderColumns(
            renderBox(
              '<b>BPAY</b>',
              `Biller Code ${data.serial}`,
              `Customer Ref ${data.customerNumber}4`,
            ),
            renderBox(
              '<b>Direct deposit</b>',
              `${data.bank} BSB ${data.bsb.replace('-', ' ')}`,
              `Acc ${data.account}`,
              'Quote your account number',
            ),
            renderBox('<b>Card</b>', `${data.domain}/pay`, 'Amex attracts a 1.9% surcharge'),
          ),
          '<small>A dishonour fee of $15.00 applies to declined debits. Billing disputes must be raised within 90 days.</small>',
        ],
        [
          renderHeader(3),
          `<h2>Itemised calls: ${data.phone}</h2>`,
          renderTable(
            'figures striped',
            ['Date', 'Number dialled', 'Type', 'Min:Sec', '$'],
            calls.map((call) => [
              call.date,
              call.number,
              'National',
              `${call.minutes}:00`,
              formatNumber(call.minutes * 12),
            ]),
          ),
          renderTotals({ 'Total for this service': callCharges }),
        ],
      ],
    };
  },
};
