const {
  formatMoney,
  renderColumns,
  renderFilled,
  renderLines,
  renderPairs,
  renderRight,
  renderStrip,
} = require('../../markup');

module.exports = {
  trade: 'Insurance Brokers',
  build: (data) => {
    const premium = data.drawInteger(180, 620) * 1000;
    const brokerFee = data.drawInteger(10, 30) * 1000;
    const gst = (premium + brokerFee) / 10;
    const duty = Math.round(premium * 0.099);
    const total = premium + brokerFee + gst + duty;
    const invoiceNumber = `I00${data.serial}`;
    return {
      expected: { invoiceNumber, amountCents: total, gstCents: gst },
      style: 'font:9pt Liberation Sans;--accent:#4a2545',
      pages: [
        [
          renderColumns(
            `<h1 style="font-family:C059;color:#4a2545">${data.brand}<br><small>Insurance Brokers</small></h1>`,
            renderRight(
              data.company,
              `ABN ${data.abn} AFSL ${data.drawDigits(6)}`,
              data.street,
              data.suburb,
              `Tel: ${data.phone}`,
            ),
          ),
          renderFilled(
            '<b>RENEWAL TAX INVOICE</b>',
            '<small>This document will be a tax invoice for GST when you make payment</small>',
          ),
          renderColumns(
            renderLines(data.payer.name, data.payer.address),
            renderPairs({
              'Invoice Date:': data.formatIssued('d/MM/yyyy'),
              'Invoice No:': invoiceNumber,
              'Our Reference:': 'HARBOUR L',
              'Account Manager:': data.person,
            }),
          ),
          `<div style="border:1px solid #444;padding:8px 10px">
          ${renderPairs({ '<b>Class of Policy:</b>': 'Public & Products Liability', '<b>Insurer:</b>': `Southern Meridian Insurance Limited<br>ABN: ${data.drawAbn()}`, '<b>The Insured:</b>': data.payer.name, '<b>Policy No:</b>': `LIA${data.drawDigits(8)}`, '<b>Period of Cover:</b>': `From ${data.formatOffset(35)} to ${data.formatOffset(400)} at 4:00 pm` })}</div>`,
          '<p><b>Details:</b> Electrical contracting, domestic and commercial. Limit of indemnity $20,000,000 any one occurrence. Property in care, custody and control $250,000. Excess $1,000.00 each claim.</p>',
          renderStrip(
            {
              Premium: formatMoney(premium),
              'Fire Levy': '$0.00',
              'Stamp Duty': formatMoney(duty),
              'Broker Fee': formatMoney(brokerFee),
              GST: formatMoney(gst),
              TOTAL: `<b>${formatMoney(total)}</b>`,
            },
            'grid shaded centred',
          ),
          `<p>To keep your cover in force, payment must reach us by <b>${data.formatDue('d MMMM yyyy')}</b>. Premium funding is available at 10 monthly instalments of ${formatMoney(Math.round(total * 0.108))}; ask us for a contract.</p>`,
          '<p><small><b>YOUR DUTY OF DISCLOSURE</b> Before you renew a contract of insurance you must tell the insurer anything that you know, or could reasonably be expected to know, may affect its decision to insure you and on what terms.</small></p>',
          `<div style="position:absolute;bottom:0;width:100%;border-top:1px dashed #333;padding-top:10px">
          <div style="display:flex;justify-content:space-between;gap:24px;margin:14px 0">
            <div><b>Pay by EFT to our trust account</b>${renderPairs({ BSB: data.bsb, Account: data.account, Reference: invoiceNumber })}</div>
            <div style="border:1px solid #444;padding:8px 10px"><b>BPAY</b><br>Biller Code: ${data.drawDigits(5)}<br>
              Ref: ${data.drawDigits(16)}</div>
            <div style="text-align:right">Invoice No: ${invoiceNumber}<br><br>AMOUNT DUE<h2>${formatMoney(total)}</h2></div></div></div>`,
        ],
      ],
    };
  },
};
