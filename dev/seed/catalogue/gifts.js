const { getImageUrl } = require('../image-paths');
const { createId } = require('../rows');

const GIFTS = [
  { name: 'Steel flask', points_cost: 200, stock: 5, max_per_redemption: 3 },
  { name: 'Monsoon umbrella', points_cost: 350, stock: 60, max_per_redemption: 5 },
  { name: 'Tiffin carrier', points_cost: 450, stock: 24, max_per_redemption: 4 },
  { name: 'Shop wall clock', points_cost: 600, stock: 18, max_per_redemption: 2 },
  { name: 'Work backpack', points_cost: 900, stock: 32, max_per_redemption: 3 },
  { name: 'Tool box', points_cost: 1500, stock: 0, max_per_redemption: 2 },
  { name: 'Site speaker', points_cost: 3200, stock: 8, max_per_redemption: 1 },
  { name: 'Cordless drill', points_cost: 4500, stock: 6, max_per_redemption: 1 },
];

function createGiftRows() {
  return GIFTS.map((gift) => ({
    id: createId('gift', gift.name),
    image_url: getImageUrl(gift.name),
    ...gift,
  }));
}

module.exports = { createGiftRows };
