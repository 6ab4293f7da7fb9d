import { fireEvent, screen } from '@testing-library/react-native';
import { addCartLine, createProduct } from '../../dev/mock-server/fixtures';
import { renderScreen, server, waitUntilIdle } from './appHarness';
import { getProduct } from './mockCatalogue';

/** The labels of three lines, at 439.00, 1850.00 and 290.00 a pack. Tax is 18%. */
export const SEA_MIST = 'Interior Emulsion, Pastel base, Sea Mist, 1 L';
export const WALL_PRIMER = 'Wall Primer, 10 L';
export const WOOD_PRIMER = 'Wood Primer, 1 L';

/** Adds the product's first pack size to the server's cart, as another phone would. */
export function addServerLine(productName, quantity = 1, shadeId) {
  const packSizeId = getProduct(productName).packSizes[0].id;
  addCartLine(server.data, { packSizeId, shadeId, quantity });
}

export function addSeaMistLine(quantity) {
  addServerLine('Interior Emulsion', quantity, server.data.shades[0].id);
}

/** Adds lines named "Filler 1", "Filler 2" and so on, at 300.00 each. */
export function addFillerLines(lineCount) {
  for (let number = 1; number <= lineCount; number += 1) {
    server.data.products.push(createProduct({ name: `Filler ${number}`, category: 'Fillers' }));
    addServerLine(`Filler ${number}`);
  }
}

/** The server's cart as `{ [productName]: quantity }`. */
export function getServerQuantities() {
  const { items } = server.data.carts[0];
  return Object.fromEntries(items.map((line) => [line.productName, line.quantity]));
}

export async function renderCart() {
  await renderScreen('Cart');
  await waitUntilIdle();
}

export function getQuantityInput(lineLabel) {
  return screen.getByLabelText(`Packs of ${lineLabel}`);
}

/** No timer can fire between the presses, however slow the machine is. */
export async function pressButtonsAtOnce(labels) {
  await screen.findByLabelText(labels[0]);
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
}
