const {
  formatNumber,
  renderBlock,
  renderBox,
  renderColumns,
  renderFooter,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
  renderTable,
  renderTotals,
} = require('../../markup');

module.exports = {
  trade: 'Customs & Forwarding',
  build: (data) => {
    const names = [
      'Customs Clearance / Agency',
      'Destination Port Charges',
      'Cartage incl. Fuel Surcharge',
      'Delivery Order Fee',
      'Unpack and Terminal Handling',
    ];
    const duty = data.drawInteger(200, 900) * 100;
    const oceanFreight = data.drawInteger(30000, 90000);
    const disbursements = duty + oceanFreight + 19300;
    const amountCents = data.total + disbursements;
    const invoiceNumber = `S000${data.serial}/A`;
    const formatDate = (dayCount) => data.formatOffset(dayCount, 'dd-MMM-yy');
    return {
      expected: { invoiceNumber, amountCents, dueDate: data.formatIssued('yyyy-MM-dd') },
      style: 'font:7.5pt Liberation Sans;text-transform:uppercase',
      pages: [
        [
          renderRight(
            `<h1 style="color:#14508c;text-transform:none">${data.name}</h1>`,
            `${data.street}, ${data.suburb}`,
            `ABN: ${data.abn} &nbsp; Licence ${data.drawDigits(5)}C`,
          ),
          renderBlock(
            'border:1px solid;padding:5px;margin-top:10px;display:flex;justify-content:space-between',
            `<h2>Tax Invoice ${invoiceNumber}</h2>`,
            'Page 1 of 1',
          ),
          renderColumns(
            renderLines(
              data.payer.name,
              'Attention: the accounts payable manager',
              data.payer.address,
            ),
            renderPairs(
              {
                'Invoice date': formatDate(0),
                'Customer ID': 'HARLANSYD',
                'Client ABN': data.payer.abn,
                Shipment: `S000${data.serial}`,
                'Due date': formatDate(0),
                Terms: 'Cash on delivery',
              },
              'grid',
            ),
          ),
          renderStrip(
            {
              Consignor: 'Macchine Brera SRL',
              'Goods description': 'Espresso machines',
              Weight: '412.000 KG',
              Volume: '2.310 M3',
              Packages: '2 PLT',
            },
            'grid shaded',
          ),
          renderStrip(
            {
              'Vessel / Voyage': 'Coral Meridian / 611S',
              'House bill': `GOA${data.drawDigits(7)}`,
              Origin: 'ITGOA = Genoa',
              ETD: formatDate(-39),
              ETA: formatDate(3),
            },
            'grid shaded',
          ),
          renderTable(
            'figures shaded',
            ['Description', 'GST in AUD', 'Charges in AUD'],
            [
              ['International freight', 'Zero rated', formatNumber(oceanFreight)],
              ['Customs duty', 'Not applicable', formatNumber(duty)],
              ['Entry processing and biosecurity charges', 'Not applicable', '193.00'],
              ...data.items.map((item, index) => [
                names[index],
                `10%=${formatNumber(item.gst)}`,
                formatNumber(item.amount),
              ]),
            ],
          ),
          renderFooter(
            renderColumns(
              'Please contact us within 7 days should there be any discrepancies.<br>Import GST is deferred to your BAS.',
              renderTotals(
                {
                  Subtotal: data.subtotal + disbursements,
                  'Add GST': data.gst,
                  'Total AUD': amountCents,
                },
                formatNumber,
                'grid',
              ),
            ),
            renderColumns(
              renderBox(
                '<b>Transfer funds to:</b>',
                renderPairs({
                  Bank: `${data.bsb.replace('-', '')} &nbsp; SWIFT: AUBKAU2S`,
                  Account: data.account,
                  'Pay ref': `HARLANSYD ${data.drawDigits(8)}`,
                }),
                data.bank,
              ),
              renderBox('<b>Mail payments to:</b>', data.company, 'PO Box 412', data.suburb),
              renderPairs(
                {
                  Invoiced: `AUD ${formatNumber(amountCents)}`,
                  '<b>Balance due</b>': `AUD ${formatNumber(amountCents)}`,
                },
                'grid',
              ),
            ),
          ),
        ],
      ],
    };
  },
};
