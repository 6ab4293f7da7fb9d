const path = require('node:path');
const { SCREENSHOT_DIRECTORY } = require('./paths');

const A4_VIEWPORT = { width: 794, height: 1123 };

/** Saves the viewport as screenshots/<width>/<name>.png, once `marker` is visible and images load. */
async function captureScreen(page, name, marker) {
  await marker?.first().waitFor();
  await page.evaluate(async () => {
    const visibleImages = [...document.images].filter((image) => image.checkVisibility());
    visibleImages.forEach((image) => (image.loading = 'eager'));
    await Promise.allSettled(visibleImages.map((image) => image.decode()));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
  const filePath = path.join(
    SCREENSHOT_DIRECTORY,
    String(page.viewportSize().width),
    `${name}.png`,
  );
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

module.exports = { A4_VIEWPORT, captureScreen };
