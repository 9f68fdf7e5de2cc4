// Usage: node scripts/invoiceCorpus/score.js BILLWREN_BINARY CORPUS_DIRECTORY
// Extracts every invoice that generate.js wrote, and prints the wrong fields and a summary.
const { spawnSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { PAYER } = require('./invoiceData');

const REVIEW_THRESHOLD = 0.8;
const PAYMENT_FIELDS = ['bsb', 'accountNumber', 'amountCents'];

function extractInvoice(binary, file) {
  const payerOptions = ['--business-name', PAYER.name, '--business-abn', PAYER.abn];
  const { error, status, stdout, stderr } = spawnSync(binary, [
    'invoices',
    'extract',
    ...payerOptions,
    file,
  ]);
  if (error) throw error;
  if (status === 0) return JSON.parse(stdout);
  console.error(stderr.toString().trim());
  return { fieldConfidence: {} };
}

/** Names match without regard to case, punctuation or "Pty Ltd". Other fields match exactly. */
function normaliseValue(field, value) {
  if (field !== 'supplierName') return value ?? null;
  return value
    ?.toLowerCase()
    .replace(/\W/g, '')
    .replace(/ptyltd$/, '');
}

function checkInvoice(binary, labelPath) {
  const { file, kind, expected } = JSON.parse(readFileSync(labelPath, 'utf8'));
  const result = extractInvoice(binary, path.join(path.dirname(labelPath), file));
  return Object.entries(expected).map(([field, accepted]) => {
    const actual = result[field] ?? null;
    const confidence = result.fieldConfidence[field] ?? 0;
    const isCorrect = [accepted]
      .flat()
      .some((value) => normaliseValue(field, value) === normaliseValue(field, actual));
    if (!isCorrect)
      console.log(`${file} ${field}: expected ${accepted}, actual ${actual} (${confidence})`);
    return {
      kind,
      field,
      isCorrect,
      isFound: actual !== null,
      isFlagged: confidence < REVIEW_THRESHOLD,
    };
  });
}

function summariseChecks(checks) {
  const computePercent = (part, whole) => Math.round((1000 * part.length) / whole.length) / 10;
  const correctValues = checks.filter((check) => check.isCorrect && check.isFound);
  const silentErrors = checks.filter((check) => !check.isCorrect && !check.isFlagged);
  return {
    fields: checks.length,
    'correct %': computePercent(
      checks.filter((check) => check.isCorrect),
      checks,
    ),
    'correct but flagged %': computePercent(
      correctValues.filter((check) => check.isFlagged),
      correctValues,
    ),
    'silent errors': silentErrors.length,
    'silent payment errors': silentErrors.filter((check) => PAYMENT_FIELDS.includes(check.field))
      .length,
  };
}

const [binary, corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) throw new Error('Expected two arguments: BILLWREN_BINARY CORPUS_DIRECTORY');
const checks = readdirSync(corpusDirectory, { recursive: true })
  .filter((file) => file.endsWith('.json'))
  .flatMap((file) => checkInvoice(binary, path.join(corpusDirectory, file)));
const summaries = [...new Set(checks.map((check) => check.kind))].map((kind) => [
  kind,
  summariseChecks(checks.filter((check) => check.kind === kind)),
]);
console.table({ ...Object.fromEntries(summaries), all: summariseChecks(checks) });
