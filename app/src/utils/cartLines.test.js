import { addItems, applyEdits, areLinesEqual, buildEditedCart, hasPriceChange } from './cartLines';

function createLine(packSizeId, quantity, overrides) {
  return {
    packSizeId,
    shadeId: null,
    quantity,
    unitPrice: '100.00',
    taxRate: '0.1800',
    ...overrides,
  };
}

describe('applyEdits', () => {
  test('sets the target quantity and keeps the other lines', () => {
    const lines = [createLine('a', 1), createLine('b', 2)];

    const editedLines = applyEdits(lines, [{ line: lines[0], quantity: 5 }]);

    expect(editedLines).toEqual([createLine('a', 5), createLine('b', 2)]);
  });

  test('removes a line at quantity 0', () => {
    const line = createLine('a', 3);

    expect(applyEdits([line], [{ line, quantity: 0 }])).toEqual([]);
  });

  test('inserts an absent line at its index', () => {
    const edit = { line: createLine('a', 3), quantity: 3, insertIndex: 0 };

    expect(applyEdits([createLine('b', 2)], [edit])).toEqual([
      createLine('a', 3),
      createLine('b', 2),
    ]);
  });

  test("keeps the server's price, not the price in the edit", () => {
    const edit = { line: createLine('a', 1, { unitPrice: '90.00' }), quantity: 2 };

    const [line] = applyEdits([createLine('a', 1, { unitPrice: '100.00' })], [edit]);

    expect(line.unitPrice).toBe('100.00');
  });

  test('does not lower an existing line for an addition', () => {
    const edit = { line: createLine('a', 0), quantity: 1, isAddition: true };

    expect(applyEdits([createLine('a', 5)], [edit])).toEqual([createLine('a', 5)]);
  });

  test('gives the same lines when applied twice', () => {
    const edits = [{ line: createLine('a', 0), quantity: 2, isAddition: true }];

    expect(applyEdits(applyEdits([], edits), edits)).toEqual([createLine('a', 2)]);
  });
});

describe('addItems', () => {
  test('merges an item without a shade into the untinted line', () => {
    expect(addItems([createLine('a', 1)], [{ packSizeId: 'a', quantity: 2 }])).toEqual([
      createLine('a', 3),
    ]);
  });

  test('keeps another shade of the same pack size on its own line', () => {
    const item = { packSizeId: 'a', shadeId: 'sea-mist', quantity: 2 };

    expect(addItems([createLine('a', 1)], [item])).toEqual([createLine('a', 1), item]);
  });
});

describe('buildEditedCart', () => {
  test('sums the subtotal in decimal arithmetic', () => {
    const line = createLine('a', 1, { unitPrice: '999999999999.99' });

    const cart = buildEditedCart({ items: [line] }, [{ line, quantity: 999 }]);

    expect(cart.subtotal).toBe('998999999999990.01');
  });

  test('is empty before the cart has loaded', () => {
    expect(buildEditedCart(undefined, []).items).toEqual([]);
  });
});

describe('hasPriceChange', () => {
  test('ignores added and removed lines', () => {
    expect(hasPriceChange([createLine('a', 1)], [createLine('b', 1, { unitPrice: '5.00' })])).toBe(
      false,
    );
  });
});

describe('areLinesEqual', () => {
  test('ignores the order of the lines', () => {
    const [first, second] = [createLine('a', 1), createLine('b', 2)];

    expect(areLinesEqual([first, second], [second, first])).toBe(true);
  });

  test.each([
    ['an added line', [createLine('a', 1), createLine('b', 1)]],
    ['a removed line', []],
    ['a replaced line', [createLine('b', 1)]],
    ['another quantity', [createLine('a', 2)]],
    ['another unit price', [createLine('a', 1, { unitPrice: '100.01' })]],
    ['another tax rate', [createLine('a', 1, { taxRate: '0.2800' })]],
  ])('detects %s', (description, lines) => {
    expect(areLinesEqual(lines, [createLine('a', 1)])).toBe(false);
  });
});
