import { Big } from 'big.js';
import { formatVolume } from './format';

/** Lines with equal pack size and shade are the same line. */
export function getLineKey({ packSizeId, shadeId }) {
  return [packSizeId, shadeId].join(':');
}

export function findLine(lines, { packSizeId, shadeId = null }) {
  return lines.find((line) => line.packSizeId === packSizeId && (line.shadeId ?? null) === shadeId);
}

/** Names a line for screen readers: "Interior Emulsion, Pastel base, Sea Mist, 1 L". */
export function formatLineLabel({ productName, baseName, shadeName, volumeMl }) {
  return [productName, baseName, shadeName, formatVolume(volumeMl)].filter(Boolean).join(', ');
}

/**
 * Applies the draft's edits to a cart's lines. Applying an edit twice gives the same result, so it
 * is safe to resend. An edit whose line is absent inserts it, at `insertIndex` or at the end.
 */
export function applyEdits(lines, edits) {
  const editedLines = [...lines];
  for (const { line, quantity, isAddition, insertIndex } of edits) {
    const existingLine = findLine(editedLines, line);
    if (existingLine) {
      const minQuantity = isAddition ? existingLine.quantity : 0;
      const editedLine = { ...existingLine, quantity: Math.max(quantity, minQuantity) };
      editedLines[editedLines.indexOf(existingLine)] = editedLine;
    } else {
      editedLines.splice(insertIndex ?? editedLines.length, 0, { ...line, quantity });
    }
  }
  return editedLines.filter((line) => line.quantity > 0);
}

/** Adds each item's quantity to its line, or appends the item. */
export function addItems(lines, items) {
  return items.reduce((currentLines, item) => {
    const quantity = (findLine(currentLines, item)?.quantity ?? 0) + item.quantity;
    return applyEdits(currentLines, [{ line: item, quantity }]);
  }, lines);
}

export function calculateLineTotal({ unitPrice, quantity }) {
  return new Big(unitPrice).times(quantity).toFixed(2);
}

/** The cart as the user sees it. Only the server computes tax, so edits make `tax` and `total` null. */
export function buildEditedCart(cart, edits) {
  if (cart && edits.length === 0) return cart;
  const items = applyEdits(cart?.items ?? [], edits);
  const subtotal = items.reduce((sum, line) => sum.plus(calculateLineTotal(line)), new Big(0));
  return { items, subtotal: subtotal.toFixed(2), tax: null, total: null };
}

export function countUnavailableLines(cart) {
  return cart.items.filter((line) => !line.isAvailable).length;
}

/** True when `lines` has each of `expectedLines` at its quantity. */
export function hasQuantities(lines, expectedLines) {
  return expectedLines.every((line) => findLine(lines, line)?.quantity === line.quantity);
}

/** True when a line that both lists have differs in unit price or tax rate. */
export function hasPriceChange(lines, previousLines) {
  return previousLines.some((previousLine) => {
    const { unitPrice, taxRate } = findLine(lines, previousLine) ?? previousLine;
    return unitPrice !== previousLine.unitPrice || taxRate !== previousLine.taxRate;
  });
}

/** True when both lists would make the same order. */
export function areLinesEqual(lines, otherLines) {
  return (
    lines.length === otherLines.length &&
    hasQuantities(lines, otherLines) &&
    !hasPriceChange(lines, otherLines)
  );
}
