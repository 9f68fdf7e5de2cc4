const { addMonths, endOfMonth, format } = require('date-fns');

const {
  formatNumber,
  renderColumns,
  renderFooter,
  renderLines,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Waste Services',
  build: (data) => {
    const services = Array.from({ length: 8 }, (_, index) => ({
      date: data.formatOffset(index * 3 - 25, 'dd/MM/yy'),
      name: index % 2 ? 'RL660 CARDBOARD SERVICE' : 'RL1100 GENERAL WASTE SERVICE',
      quantity: data.drawInteger(1, 3),
      price: index % 2 ? 1850 : 4675,
    }));
    const serviceTotal = services.reduce(
      (sum, service) => sum + service.quantity * service.price,
      0,
    );
    const levy = Math.round(serviceTotal * 0.065);
    const gst = Math.round((serviceTotal + levy) / 10);
    const total = serviceTotal + levy + gst;
    const invoiceNumber = `000${data.drawDigits(7)}`;
    return {
      expected: {
        invoiceNumber,
        amountCents: total,
        gstCents: gst,
        dueDate: format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd'),
      },
      size: [297, 210],
      style: 'font:8pt/1.2 Liberation Mono',
      pages: [
        [
          renderColumns(
            renderLines(
              `<h2>${data.company.toUpperCase()}</h2>`,
              `ABN ${data.abn.replace(/ /g, '')} EPA LIC ${data.drawDigits(5)}`,
              `${data.street} ${data.suburb}`.toUpperCase(),
              `PH ${data.phone}`,
            ),
            renderLines(
              'INVOICE TO:',
              data.payer.name.toUpperCase(),
              data.payer.address.toUpperCase(),
            ),
            '<h1>TAX INVOICE</h1>',
          ),
          renderStrip(
            {
              'CUST NO': data.customerNumber,
              SITE: '0001',
              'INV DATE': data.formatIssued('dd/MM/yy'),
              'INV NO': invoiceNumber,
              'P/O': 'STANDING',
              TERMS: '30 DAYS EOM',
              PAGE: '1',
            },
            'grid centred',
          ),
          renderTable(
            'figures shaded',
            ['DATE / DESCRIPTION', 'DOCKET', 'LIFTS', 'RATE', 'EX GST'],
            [
              ...services.map((service) => [
                `${service.date} ${service.name}`,
                data.drawDigits(7),
                service.quantity,
                formatNumber(service.price),
                formatNumber(service.quantity * service.price),
              ]),
              ['FUEL &amp; ENVIRONMENTAL SURCHARGE 6.5%', '', '', '', formatNumber(levy)],
            ],
          ),
          renderColumns(
            renderLines(
              'EFT PAYMENTS TO',
              `BANK ${data.bank.toUpperCase()} BSB ${data.bsb.replace('-', '')} ACCT ${data.account}`,
              'QUOTE CUST NO. BINS MUST BE OUT BY 4AM.',
            ),
            renderTotals(
              { NETT: serviceTotal + levy, 'G.S.T.': gst, 'PLEASE PAY THIS INVOICE': total },
              formatNumber,
            ),
          ),
          renderFooter(
            renderStrip(
              {
                '90+ DAYS': '0.00',
                '60 DAYS': '0.00',
                '30 DAYS': formatNumber(data.previous),
                CURRENT: formatNumber(total),
                'ACCOUNT BALANCE': formatNumber(total + data.previous),
              },
              'grid centred',
            ),
          ),
        ],
      ],
    };
  },
};
