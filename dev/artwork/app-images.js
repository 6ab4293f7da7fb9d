const { drawCan } = require('./containers');
const { drawLogo } = require('./logo');
const { createSvg, transformGroup } = require('./svg');

/** Centres the logo in a square image. `widthRatio` is the logo's share of the image's width. */
function createLogoImage({ width = 1024, widthRatio, color, background = 'none' }) {
  const scale = (width * widthRatio) / 200;
  const position = { x: width / 2 - 100 * scale, y: width / 2 - 65 * scale, scale };
  return createSvg(
    { width },
    `<rect width="100%" height="100%" fill="${background}"/>
    ${transformGroup(position, drawLogo(color))}`,
  );
}

// Android shows only a centred circle of 66/108 of an adaptive icon's width under every mask.
const ADAPTIVE_WIDTH_RATIO = 0.57;

const APP_IMAGES = {
  'icon.png': createLogoImage({ widthRatio: 0.86, background: '#F6F6F4' }),
  'adaptive-icon.png': createLogoImage({ widthRatio: ADAPTIVE_WIDTH_RATIO }),
  'monochrome-icon.png': createLogoImage({ widthRatio: ADAPTIVE_WIDTH_RATIO, color: '#000' }),
  'notification-icon.png': createLogoImage({ width: 96, widthRatio: 1, color: '#fff' }),
  'splash-icon.png': createLogoImage({ widthRatio: 1 }),
  'paint-can.png': createSvg(
    { width: 360, viewBox: '0 0 100 100' },
    drawCan({ color: '#14365C', title: 'Trade' }),
  ),
};

module.exports = { APP_IMAGES };
