// Renders the app's icons and the sample data's images. Run `node dev/artwork/render.js` after
// editing a drawing, and commit the PNG files.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromium } = require('../find-chromium');
const { APP_IMAGES } = require('./app-images');
const { SEED_IMAGES } = require('./seed-images');

const ASSETS_DIRECTORY = path.join(__dirname, '../../app/assets');

function createFontFace(family) {
  const font = fs.readFileSync(
    path.join(ASSETS_DIRECTORY, `fonts/${family}-SemiBold.ttf`),
    'base64',
  );
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${font}); }`;
}

async function renderImages(page, svgByFileName, outputDirectory) {
  for (const [fileName, svg] of Object.entries(svgByFileName)) {
    await page.locator('body').evaluate((body, html) => (body.innerHTML = html), svg);
    const outputPath = path.join(outputDirectory, fileName);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
}

async function renderArtwork() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } });
    await page.addStyleTag({
      content: `${createFontFace('Fraunces')} ${createFontFace('Inter')}
        svg { display: block; text-rendering: geometricPrecision; }`,
    });
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    await renderImages(page, APP_IMAGES, path.join(ASSETS_DIRECTORY, 'images'));
    await renderImages(page, SEED_IMAGES, path.join(__dirname, '../seed/images'));
  } finally {
    await browser.close();
  }
}

renderArtwork();
