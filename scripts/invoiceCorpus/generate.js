// Usage: node scripts/invoiceCorpus/generate.js OUTPUT_DIRECTORY [--batch NAME] [--seed TEXT] [--text-only]
// Writes invented invoices, each with a NAME.json label, into one subdirectory for each batch.
const { mkdirSync, readdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');

const { use: playwrightOptions } = require('../../playwright.config');
const { simulatePhoto, simulateScan, simulateScreenshot } = require('./capture');
const { createInvoiceData, createRandom } = require('./invoiceData');
const { renderDocument } = require('./markup');

const LAYOUTS_DIRECTORY = path.join(__dirname, 'layouts');
const A4_SIZE = [210, 297];
const VARIANTS = [
  { name: 'text-1', kind: 'pdf_text', extension: 'pdf' },
  { name: 'text-2', kind: 'pdf_text', extension: 'pdf' },
  { name: 'scan', kind: 'scan', extension: 'pdf', simulate: simulateScan },
  { name: 'photo', kind: 'photo', extension: 'jpg', simulate: simulatePhoto, isOnePage: true },
  {
    name: 'screenshot',
    kind: 'screenshot',
    extension: 'png',
    simulate: simulateScreenshot,
    isOnePage: true,
  },
];

/** The label of an invoice whose layout overrides nothing. An array lists acceptable values. */
const buildDefaultLabel = (data) => ({
  supplierName: [data.company],
  supplierAbn: data.abn.replace(/ /g, ''),
  bsb: data.bsb.replace('-', ''),
  accountNumber: data.account,
  amountCents: data.total,
  gstCents: data.gst,
  dueDate: data.formatDue('yyyy-MM-dd'),
});

async function writeInvoice(page, { layout, variant, outputPath, seed }) {
  const random = createRandom(seed);
  const data = createInvoiceData(random, layout.trade);
  const { expected, pages, style, size = A4_SIZE } = layout.build(data);
  if (variant.isOnePage && pages.length > 1) return;
  await page.setContent(renderDocument({ pages, style, size }));
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  const content = await variant.simulate?.(page, { pdf, pageCount: pages.length, size }, random);
  const label = {
    file: `${path.basename(outputPath)}.${variant.extension}`,
    kind: variant.kind,
    labelledBy: 'generator',
    expected: { ...buildDefaultLabel(data), ...expected },
  };
  writeFileSync(`${outputPath}.${variant.extension}`, content ?? pdf);
  writeFileSync(`${outputPath}.json`, JSON.stringify(label, null, 2));
}

async function generateCorpus(outputDirectory, options) {
  const batches = options.batch ?? readdirSync(LAYOUTS_DIRECTORY);
  const variants = VARIANTS.filter((variant) => !(options['text-only'] && variant.simulate));
  const browser = await chromium.launch(playwrightOptions.launchOptions);
  try {
    const page = await browser.newPage();
    for (const batch of batches) {
      mkdirSync(path.join(outputDirectory, batch), { recursive: true });
      for (const file of readdirSync(path.join(LAYOUTS_DIRECTORY, batch))) {
        const layout = require(path.join(LAYOUTS_DIRECTORY, batch, file));
        for (const variant of variants) {
          const name = `${path.parse(file).name}-${variant.name}`;
          const outputPath = path.join(outputDirectory, batch, name);
          await writeInvoice(page, {
            layout,
            variant,
            outputPath,
            seed: `${options.seed}:${name}`,
          });
        }
      }
    }
  } finally {
    await browser.close();
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    batch: { type: 'string', multiple: true },
    seed: { type: 'string', default: '1' },
    'text-only': { type: 'boolean' },
  },
});
if (positionals.length !== 1) throw new Error('Expected one argument: OUTPUT_DIRECTORY');
generateCorpus(positionals[0], values);
