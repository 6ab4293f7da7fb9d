import { INITIAL_EDITOR_STATE, schemeEditorSlice } from './schemeEditor';
import { EMPTY_SCHEME } from './schemes';

const {
  clearScheme,
  clearZone,
  finishSave,
  keepSide,
  mergeShades,
  openScheme,
  selectFanDeck,
  selectMode,
  selectRoom,
  selectShade,
  selectZone,
  startBrowsing,
  undoChange,
} = schemeEditorSlice.actions;

const GREEN = { id: 'green' };
const RED = { id: 'red' };
const WHITE = { id: 'white' };
const SAVED_SCHEME = {
  roomId: 'study',
  shadesByZone: { walls: RED },
  removedZones: ['trim'],
  savedSchemeId: 'scheme-1',
};

function reduceActions(...actions) {
  return actions.reduce(schemeEditorSlice.reducer, INITIAL_EDITOR_STATE);
}

describe('painting', () => {
  test('removes the outline', () => {
    expect(reduceActions(selectZone('trim'), selectShade(GREEN)).isZoneOutlined).toBe(false);
  });

  test('replaces a removed shade', () => {
    const { scheme } = reduceActions(openScheme(SAVED_SCHEME), selectShade(WHITE));

    expect(scheme).toMatchObject({ shadesByZone: { walls: RED, trim: WHITE }, removedZones: [] });
  });

  test('clearScheme keeps only the room', () => {
    const { scheme } = reduceActions(openScheme(SAVED_SCHEME), clearScheme());

    expect(scheme).toEqual({ ...EMPTY_SCHEME, roomId: 'study' });
  });
});

describe('mergeShades', () => {
  const mergeWalls = mergeShades({ shadesByZone: { walls: GREEN }, removedZones: [] });

  test('keeps the other zones', () => {
    const { scheme } = reduceActions(selectZone('trim'), selectShade(WHITE), mergeWalls);

    expect(scheme.shadesByZone).toEqual({ walls: GREEN, trim: WHITE });
  });

  test('detaches the scheme from the saved one', () => {
    expect(reduceActions(openScheme(SAVED_SCHEME), mergeWalls).scheme.savedSchemeId).toBeNull();
  });

  test('clears a zone whose new shade was removed', () => {
    const { scheme } = reduceActions(
      selectShade(GREEN),
      mergeShades({ shadesByZone: {}, removedZones: ['walls'] }),
    );

    expect(scheme.shadesByZone).toEqual({});
  });
});

test('finishSave attaches the scheme to the saved one', () => {
  expect(reduceActions(finishSave('scheme-2')).scheme.savedSchemeId).toBe('scheme-2');
});

test('startBrowsing resets the fan deck, so that a search covers every deck', () => {
  expect(reduceActions(selectFanDeck('coastal'), startBrowsing()).fanDeckId).toBeNull();
});

describe('undoChange', () => {
  test.each([
    selectShade(RED),
    selectRoom('kitchen'),
    clearZone(),
    clearScheme(),
    openScheme(SAVED_SCHEME),
  ])('reverts $type', (action) => {
    const { scheme } = reduceActions(selectShade(GREEN), action, undoChange());

    expect(scheme).toEqual({ ...EMPTY_SCHEME, shadesByZone: { walls: GREEN } });
  });

  test('skips a selection that changed nothing', () => {
    const { scheme } = reduceActions(
      selectShade(GREEN),
      selectShade(GREEN),
      selectRoom('living-room'),
      undoChange(),
    );

    expect(scheme).toEqual(EMPTY_SCHEME);
  });

  test('does nothing when the stack is empty', () => {
    expect(reduceActions(undoChange())).toEqual(INITIAL_EDITOR_STATE);
  });

  test('keeps at most 50 steps', () => {
    const actions = Array.from({ length: 60 }, (_, index) => selectShade({ id: index }));

    expect(reduceActions(...actions).undoStack).toHaveLength(50);
  });
});

describe('a comparison', () => {
  const startComparison = selectMode('compare');

  test("starts with the zone's shade and the one that it replaced", () => {
    const { comparison } = reduceActions(selectShade(RED), selectShade(GREEN), startComparison);

    expect(comparison).toEqual({ left: GREEN, right: RED, activeSide: 'right' });
  });

  test('omits a shade that was cleared', () => {
    const { comparison } = reduceActions(
      selectShade(RED),
      clearScheme(),
      selectShade(GREEN),
      startComparison,
    );

    expect(comparison.right).toBeNull();
  });

  test('of an unpainted zone fills the left side and then the right', () => {
    const { comparison } = reduceActions(startComparison, selectShade(GREEN), selectShade(RED));

    expect(comparison).toMatchObject({ left: GREEN, right: RED });
  });

  test('does not change the scheme until a side is kept', () => {
    expect(reduceActions(startComparison, selectShade(GREEN)).scheme).toEqual(EMPTY_SCHEME);
  });

  test('restarts for another zone', () => {
    const { comparison } = reduceActions(startComparison, selectShade(GREEN), selectZone('trim'));

    expect(comparison).toEqual({ left: null, right: null, activeSide: 'left' });
  });

  test.each([selectZone('walls'), startComparison])('survives a repeated $type', (action) => {
    expect(reduceActions(startComparison, selectShade(GREEN), action).comparison.left).toBe(GREEN);
  });

  test('can be undone after a side is kept', () => {
    const { scheme } = reduceActions(
      selectShade(GREEN),
      startComparison,
      selectShade(RED),
      keepSide('right'),
      undoChange(),
    );

    expect(scheme.shadesByZone).toEqual({ walls: GREEN });
  });
});
