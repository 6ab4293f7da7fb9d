import { cartDraftSlice, clearOrderedDraft, clearSentEdits, editLine } from './cartDraftSlice';

const cartLine = { packSizeId: 'a', shadeId: null, quantity: 2 };
const newLine = { packSizeId: 'b', shadeId: null, quantity: 0 };

function reduceEdits(...actions) {
  return actions.reduce(cartDraftSlice.reducer, undefined).edits;
}

describe('cartDraftSlice', () => {
  test('keeps one edit for each line', () => {
    const edits = reduceEdits(
      editLine({ line: cartLine, quantity: 3 }),
      editLine({ line: cartLine, quantity: 4 }),
    );

    expect(edits).toMatchObject([{ quantity: 4 }]);
  });

  test('clears an edit that was sent', () => {
    const edit = { line: cartLine, quantity: 3 };

    expect(reduceEdits(editLine(edit), clearSentEdits([edit]))).toEqual([]);
  });

  test('keeps an edit that changed after it was sent', () => {
    const sentEdit = { line: cartLine, quantity: 3 };

    const edits = reduceEdits(
      editLine(sentEdit),
      editLine({ line: cartLine, quantity: 4 }),
      clearSentEdits([sentEdit]),
    );

    expect(edits).toMatchObject([{ quantity: 4 }]);
  });

  test('keeps a new line an addition while it is raised', () => {
    const edits = reduceEdits(
      editLine({ line: newLine, quantity: 1 }),
      editLine({ line: { ...newLine, quantity: 1 }, quantity: 2 }),
    );

    expect(edits).toMatchObject([{ isAddition: true }]);
  });

  test('makes an addition a plain target once it is lowered', () => {
    const edits = reduceEdits(
      editLine({ line: newLine, quantity: 3 }),
      editLine({ line: { ...newLine, quantity: 3 }, quantity: 2 }),
    );

    expect(edits).toMatchObject([{ isAddition: false }]);
  });

  test('keeps only additions after an order', () => {
    const edits = reduceEdits(
      editLine({ line: cartLine, quantity: 3 }),
      editLine({ line: newLine, quantity: 1 }),
      clearOrderedDraft(),
    );

    expect(edits).toMatchObject([{ line: newLine }]);
  });
});
