const { addMonths, endOfMonth, format } = require('date-fns');

const { formatNumber, renderColumns, renderFooter, renderTable } = require('../../markup');

const PRODUCTS =
  `Shampoo 30ml tube|Conditioner 30ml tube|Body wash 30ml tube|Soap 20g pleat wrap|Shower cap boxed|Vanity kit sachet|Sanitary bag white|Toilet seat band|Toilet tissue 2ply 400sh|Facial tissue 100s|Bin liner 18L|Glass cover paper|Laundry bag drawstring|Slippers closed toe|Dishwash sachet 20ml|Sponge scourer wrapped|Pen white barrel|Door hanger DND|Coat hanger anti-theft|Pillow protector zip`.split(
    '|',
  );
const HEADINGS = 'Item Code|Item Description|Ordered|Shipped|B/Ord|UOM|Item Price|Disc%|Line Total';

module.exports = {
  trade: 'Hospitality Supplies',
  build: (data) => {
    const invoiceNumber = `41${data.serial}`;
    const orderNumber = `SO${data.drawDigits(6)}`;
    const lines = PRODUCTS.map((name, index) => {
      const [quantity, price] = [data.drawInteger(1, 4), data.drawInteger(1800, 9500)];
      const backorderCount = index % 7 === 3 ? 1 : 0;
      const product = [`GA-${data.drawDigits(5)}`, name.toUpperCase()];
      const counts = [quantity + backorderCount, quantity, backorderCount, 'CTN'];
      const prices = [price, 0, quantity * price].map(formatNumber);
      return { amount: quantity * price, cells: [...product, ...counts, ...prices] };
    });
    const sumAmounts = (entries) => entries.reduce((sum, line) => sum + line.amount, 0);
    const subtotal = sumAmounts(lines);
    const gstCents = Math.round((subtotal + 2450) / 10);
    const amountCents = subtotal + 2450 + gstCents;
    const carried = formatNumber(sumAmounts(lines.slice(0, 15)));
    const dueDate = format(endOfMonth(addMonths(data.issueDate, 1)), 'yyyy-MM-dd');
    const renderPage = (pageNumber, entries) => [
      renderColumns(
        `<h2>${data.company.toUpperCase()}</h2>A.B.N. ${data.abn}<br>${data.street}, ${data.suburb}<br>Tel: ${data.phone}`,
        `<b>Charge To:</b><br>${data.payer.name}<br>${data.payer.address}`,
        `<b>Deliver To:</b><br>MOTEL STORE ROOM - REAR<br>${data.payer.address}`,
        `<h2>TAX INVOICE</h2><h2>${invoiceNumber}</h2>Page ${pageNumber}`,
      ),
      `<table class="table grid centred"><tr><th>Date</th><th>Account</th><th>Customer Ref</th><th>Our Order</th><th>Whse</th><th>Rep</th><th>Terms</th></tr>
      <tr><td>${data.formatIssued('dd-MMM-yy').toUpperCase()}</td><td>HARB014</td><td>HOUSEKEEPING</td><td>${orderNumber}</td><td>SYD1</td><td>22</td><td>30 Days from EOM</td></tr></table>`,
      renderTable(
        'shaded',
        HEADINGS.split('|'),
        entries.map((line) => line.cells),
      ),
    ];
    return {
      expected: { invoiceNumber, amountCents, gstCents, dueDate },
      size: [297, 210],
      style: 'font:9pt/1.15 Liberation Sans Narrow',
      pages: [
        [...renderPage(1, lines.slice(0, 15)), `<p align="right">Carried Forward ${carried}</p>`],
        [
          ...renderPage(2, lines.slice(15)),
          renderFooter(
            `<table class="table grid centred shaded"><tr><th>Ex Tax</th><th>Freight</th><th>GST</th><th>Total AUD</th></tr>
            <tr><td>${formatNumber(subtotal)}</td><td>24.50</td><td>${formatNumber(gstCents)}</td><td><b>${formatNumber(amountCents)}</b></td></tr></table>`,
            `EFT Remittance: ${data.bank} &nbsp; BSB/Acct ${data.bsb} / ${data.account} &nbsp; Advice to ${data.email}`,
            'No claims recognised after 7 days. Back orders ship freight free. Title does not pass until payment is received in full.',
          ),
        ],
      ],
    };
  },
};
