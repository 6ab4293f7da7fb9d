const { createProductRows } = require('../seed/catalogue/products');
const { getImageFileName } = require('../seed/image-paths');
const { BANNER_DRAWINGS } = require('./banners');
const { GIFT_DRAWINGS } = require('./gifts');
const { drawProduct } = require('./products');
const { createSvg } = require('./svg');

const VIEW_BOX = '0 0 100 100';

const SEED_IMAGES = Object.fromEntries([
  ...createProductRows().map(({ name, base_name: baseName, category }) => [
    getImageFileName(name, baseName),
    createSvg({ width: 360, viewBox: VIEW_BOX }, drawProduct(name, baseName ?? category)),
  ]),
  ...Object.entries(GIFT_DRAWINGS).map(([name, drawing]) => [
    getImageFileName(name),
    createSvg({ width: 640, viewBox: VIEW_BOX }, drawing),
  ]),
  ...Object.entries(BANNER_DRAWINGS).map(([name, drawing]) => [
    getImageFileName(name, 'banner'),
    createSvg({ width: 1080, height: 480 }, drawing),
  ]),
]);

module.exports = { SEED_IMAGES };
