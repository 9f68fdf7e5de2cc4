const { formatMoney, renderCentred, renderLines } = require('../../markup');

module.exports = {
  trade: 'Piano Tuning',
  build: (data) => {
    const renderLeader = (label, value) => `${label.padEnd(52 - value.length, '.')}${value}`;
    return {
      expected: {
        supplierName: [data.person, data.name],
        invoiceNumber: `${data.serial.slice(3)}/26`,
      },
      style: 'font:11pt/1.6 Liberation Mono',
      pages: [
        [
          renderCentred(
            data.person.toUpperCase(),
            `(trading as ${data.name})`,
            `A.B.N.: ${data.abn.replace(/ /g, '-')}`,
            `<br>T A X &nbsp; I N V O I C E<br><br>`,
          ),
          renderLines(
            renderLeader('Invoice', `${data.serial.slice(3)}/26`),
            renderLeader('Date', data.formatIssued('d.M.yyyy')),
            renderLeader('For', 'Harbour Lane Cafe'),
            '<br>',
            ...data.items.map((item) => renderLeader(item.name, formatMoney(item.amount))),
            renderLeader('Plus G.S.T.', formatMoney(data.gst)),
            renderLeader('AMOUNT OWING', formatMoney(data.total)),
            '<br>',
            renderLeader('B.S.B.', data.bsb),
            renderLeader('Account', data.account),
            `Terms: Nett ${data.termDays} days`,
          ),
        ],
      ],
    };
  },
};
