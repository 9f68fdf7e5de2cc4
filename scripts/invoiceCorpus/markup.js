// The building blocks of the layouts. Each returns HTML; `style` is inline CSS.

const BASE_STYLE = `
  body { margin: 0; font: 10pt/1.35 'Liberation Sans'; color: #1b1b1b; --accent: #24476b; }
  h1, h2, h3 { margin: 0 0 4px; line-height: 1.15; } h1 { font-size: 2.1em; } h2 { font-size: 1.45em; }
  h3 { font-size: 1.05em; } p { margin: 12px 0; } small { font-size: 0.8em; }
  table { border-collapse: collapse; font-size: inherit; color: inherit; }
  td, th { padding: 3px 8px; vertical-align: top; text-align: left; }
  .table { width: 100%; margin: 16px 0; }
  .figures td + td, .figures th + th { text-align: right; }
  .lined td, .lined th { border-bottom: 1px solid #bbb; padding: 6px 8px; }
  .grid td, .grid th { border: 1px solid #333; }
  .banded th { background: var(--accent); color: #fff; padding: 6px 8px; }
  .shaded th, .striped tr:nth-child(odd) td { background: #e8e8e8; }
  .centred td, .centred th { text-align: center; }
  .totals { margin-left: auto; } .totals tr:last-child { font-weight: bold; }
  .muted { color: #777; }`;

const formatNumber = (cents) => (cents / 100).toLocaleString('en-AU', { minimumFractionDigits: 2 });
const formatMoney = (cents) => `$${formatNumber(cents)}`;
const groupDigits = (digits, size) => digits.match(new RegExp(`.{1,${size}}`, 'g')).join(' ');

const renderBlock = (style, ...lines) =>
  `<div style="${style}">${lines.map((line) => `<div>${line}</div>`).join('')}</div>`;
const renderLines = (...lines) => renderBlock('', ...lines);
const renderRight = (...lines) => renderBlock('text-align:right', ...lines);
const renderCentred = (...lines) => renderBlock('text-align:center', ...lines);
const renderBox = (...lines) => renderBlock('border:1px solid #444;padding:8px 10px', ...lines);
const renderFilled = (...lines) =>
  renderBlock('background:var(--accent);color:#fff;padding:14px 18px', ...lines);
const renderFooter = (...lines) => renderBlock('position:absolute;bottom:0;width:100%', ...lines);
const renderSlip = (...lines) =>
  renderFooter(renderBlock('border-top:1px dashed #333;padding-top:10px', ...lines));
const renderColumns = (...cells) =>
  renderBlock('display:flex;justify-content:space-between;gap:24px;margin:14px 0', ...cells);

const renderRow = (cells, tag) =>
  `<tr>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
const renderRows = (rows) => rows.map((cells) => renderRow(cells, 'td')).join('');
const renderTable = (classes, headings, rows) =>
  `<table class="table ${classes}">${renderRow(headings, 'th')}${renderRows(rows)}</table>`;
/** Renders each entry of `valuesByLabel` as a row. */
const renderPairs = (valuesByLabel, classes = '') =>
  `<table class="${classes}">${renderRows(Object.entries(valuesByLabel))}</table>`;
/** Renders each entry of `valuesByLabel` as a column, with the label on top. */
const renderStrip = (valuesByLabel, classes = '') =>
  renderTable(classes, Object.keys(valuesByLabel), [Object.values(valuesByLabel)]);
const renderStacked = (label, value) => renderLines(`<small class="muted">${label}</small>`, value);
/** Like renderPairs, for amounts. A number is cents, and a string is printed as it is. */
const renderTotals = (amountsByLabel, formatAmount = formatMoney, classes = '') => {
  const rows = Object.entries(amountsByLabel).map(([label, amount]) => [
    label,
    typeof amount === 'number' ? formatAmount(amount) : amount,
  ]);
  return `<table class="figures totals ${classes}">${renderRows(rows)}</table>`;
};
const renderItems = (items, classes, headings = ['Description', 'Qty', 'Unit price', 'Amount']) => {
  const rows = items.map(({ name, quantity, price, amount }) =>
    headings.length === 2
      ? [name, formatMoney(amount)]
      : [name, quantity, formatNumber(price), formatNumber(amount)],
  );
  return renderTable(`figures ${classes}`, headings, rows);
};

/** Returns the document for `pages`, each an array of blocks. `size` is width and height in mm. */
function renderDocument({ pages, style = '', size: [width, height] = [210, 297] }) {
  const margin = width < 120 ? 5 : 15;
  const pageStyle = `display:flow-root;position:relative;height:${height - 2 * margin - 1}mm;break-after:page`;
  const sheets = pages.map((blocks) => `<div style="${pageStyle}">${blocks.join('')}</div>`);
  return `<meta charset="utf-8">
    <style>@page { size: ${width}mm ${height}mm; margin: ${margin}mm; } ${BASE_STYLE}</style>
    <body style="${style}">${sheets.join('')}</body>`;
}

module.exports = {
  formatMoney,
  formatNumber,
  groupDigits,
  renderBlock,
  renderBox,
  renderCentred,
  renderColumns,
  renderDocument,
  renderFilled,
  renderFooter,
  renderItems,
  renderLines,
  renderPairs,
  renderRight,
  renderSlip,
  renderStacked,
  renderStrip,
  renderTable,
  renderTotals,
};
