// Turns a printed PDF into what a scanner, a camera or a phone's screen would make of it.
const { execFileSync } = require('node:child_process');

const PHOTO_SIZE = { width: 3024, height: 4032 };
const TABLE_COLOURS = ['#5a3b22', '#b98e55', '#2b2b2e', '#d9d6cf', '#6f7780'];

const drawBetween = (random, min, max) => min + random() * (max - min);
const encodeJpegUrl = (bytes) => `data:image/jpeg;base64,${bytes.toString('base64')}`;

function rasterisePage(pdf, pageNumber, longSide) {
  const options = ['-f', pageNumber, '-l', pageNumber, '-scale-to', longSide].map(String);
  const command = ['-jpeg', '-jpegopt', 'quality=95', ...options, '-'];
  return encodeJpegUrl(execFileSync('pdftoppm', command, { input: pdf, maxBuffer: 2 ** 26 }));
}

function renderNoise(opacity) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <filter id="noise"><feTurbulence type="fractalNoise" baseFrequency="0.55" /></filter>
    <rect width="256" height="256" filter="url(#noise)" /></svg>`;
  const url = `data:image/svg+xml;base64,${Buffer.from(tile).toString('base64')}`;
  return `<div style="position:fixed;inset:0;opacity:${opacity};background:url(${url})"></div>`;
}

async function takeScreenshot(page, viewport, content, options) {
  await page.setViewportSize(viewport);
  await page.setContent(`<body style="margin:0;overflow:hidden">${content}</body>`);
  return page.screenshot({ timeout: 0, ...options });
}

/** Returns a PDF of grey, slightly skewed and speckled pages at 150 to 240 dpi. */
async function simulateScan(page, { pdf, pageCount, size: [width, height] }, random) {
  const pixelsPerMm = drawBetween(random, 150, 240) / 25.4;
  const viewport = {
    width: Math.round(width * pixelsPerMm),
    height: Math.round(height * pixelsPerMm),
  };
  const images = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const source = rasterisePage(pdf, pageNumber, Math.max(viewport.width, viewport.height));
    const style = `width:100%;rotate:${drawBetween(random, -1.8, 1.8)}deg;
      filter:grayscale(1) blur(0.5px) contrast(${drawBetween(random, 0.8, 1.4)})`;
    const content = `<img src="${source}" style="${style}">${renderNoise(0.25)}`;
    const scan = await takeScreenshot(page, viewport, content, { type: 'jpeg', quality: 55 });
    images.push(`<img src="${encodeJpegUrl(scan)}" style="display:block;height:${height - 1}mm">`);
  }
  await page.setContent(`<body style="margin:0">${images.join('')}</body>`);
  return page.pdf({ width: `${width}mm`, height: `${height}mm` });
}

/** Returns a 12-megapixel JPEG of the page on a table: turned, tilted, shadowed and out of focus. */
function simulatePhoto(page, { pdf, size: [width, height] }, random) {
  const drawNumber = (min, max) => drawBetween(random, min, max);
  const quarterTurns = [0, 0, 1, 2, 3][Math.floor(drawNumber(0, 5))];
  const isLandscape = width > height !== (quarterTurns % 2 === 1);
  const viewport = isLandscape
    ? { width: PHOTO_SIZE.height, height: PHOTO_SIZE.width }
    : PHOTO_SIZE;
  const fit = Math.min(
    PHOTO_SIZE.height / Math.max(width, height),
    PHOTO_SIZE.width / Math.min(width, height),
  );
  const paperStyle = `position:fixed;left:50%;top:50%;width:${width * fit * drawNumber(0.72, 0.88)}px;
    filter:blur(${drawNumber(0.7, 1.7)}px) sepia(${drawNumber(0, 0.25)}) contrast(0.8) brightness(${drawNumber(0.82, 1.02)});
    transform:translate(-50%,-50%) perspective(5000px) rotateX(${drawNumber(-12, 12)}deg)
      rotateY(${drawNumber(-9, 9)}deg) rotate(${quarterTurns * 90 + drawNumber(-6, 6)}deg)`;
  const colour = TABLE_COLOURS[Math.floor(drawNumber(0, TABLE_COLOURS.length))];
  const grain = `repeating-linear-gradient(${drawNumber(0, 180)}deg,#0000 0 23px,#0003 29px,#fff2 47px)`;
  const shadowEdge = drawNumber(35, 70);
  const shadow = `linear-gradient(${drawNumber(0, 360)}deg,#0000 ${shadowEdge}%,
    rgb(0 0 0 / ${drawNumber(0.2, 0.5)}) ${shadowEdge + drawNumber(1, 8)}%)`;
  const content = `<div style="position:fixed;inset:0;background:${grain},${colour}"></div>
    <img src="${rasterisePage(pdf, 1, 3200)}" style="${paperStyle}">
    <div style="position:fixed;inset:0;background:${shadow}"></div>${renderNoise(0.2)}`;
  return takeScreenshot(page, viewport, content, { type: 'jpeg', quality: 80 });
}

/** Returns a PNG of the page in a phone's document viewer. */
function simulateScreenshot(page, { pdf }) {
  const content = `<div style="height:2532px;background:#1c1c1e;color:#fff;font:44px 'Liberation Sans'">
    <div style="padding:40px 70px">9:41<span style="float:right">5G 82%</span></div>
    <div style="padding:30px 50px 200px">Done<span style="float:right">Share</span></div>
    <img src="${rasterisePage(pdf, 1, 2400)}" style="width:100%;max-height:2050px;object-fit:contain"></div>`;
  return takeScreenshot(page, { width: 1170, height: 2532 }, content, { type: 'png' });
}

module.exports = { simulatePhoto, simulateScan, simulateScreenshot };
