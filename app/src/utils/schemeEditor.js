import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_SCHEME } from './schemes';

const MAX_UNDO_STEP_COUNT = 50;

export const INITIAL_EDITOR_STATE = {
  // "paint", "compare" or "saved".
  mode: 'paint',
  // True while the fan decks replace the controls under the room.
  isBrowsing: false,
  // The fan deck that is browsed, or null for all of them.
  fanDeckId: null,
  scheme: EMPTY_SCHEME,
  // Earlier values of `scheme`, oldest first.
  undoStack: [],
  zone: 'walls',
  // Painting removes the outline, so that the customer sees the room without markings.
  isZoneOutlined: true,
  // The two candidates for `zone`, and the side that receives the next shade.
  comparison: { left: null, right: null, activeSide: 'left' },
};

function updateScheme(state, changes) {
  state.undoStack = [...state.undoStack, state.scheme].slice(-MAX_UNDO_STEP_COUNT);
  state.scheme = { ...state.scheme, ...changes };
}

/** A null `shade` clears the selected zone. */
function setZoneShade(state, shade) {
  const { scheme, zone } = state;
  state.isZoneOutlined = shade === null;
  if (scheme.shadesByZone[zone]?.id === shade?.id) return;
  updateScheme(state, {
    shadesByZone: { ...scheme.shadesByZone, [zone]: shade },
    removedZones: scheme.removedZones.filter((removedZone) => removedZone !== zone),
  });
}

/** Starts with the selected zone's shade on the left and the one that it replaced on the right. */
function resetComparison(state) {
  const left = state.scheme.shadesByZone[state.zone] ?? null;
  const previousShade = state.undoStack
    .map((scheme) => scheme.shadesByZone[state.zone])
    .findLast((shade) => shade?.id !== left?.id);
  state.comparison = left
    ? { left, right: previousShade ?? null, activeSide: 'right' }
    : INITIAL_EDITOR_STATE.comparison;
}

function showScheme(state, changes) {
  updateScheme(state, changes);
  const [removedZone] = state.scheme.removedZones;
  state.mode = 'paint';
  state.isBrowsing = false;
  state.zone = removedZone ?? 'walls';
  state.isZoneOutlined = Boolean(removedZone);
}

/** The reducer and actions of the Visualize tab. Its state is local to the tab, not in the store. */
export const schemeEditorSlice = createSlice({
  name: 'schemeEditor',
  initialState: INITIAL_EDITOR_STATE,
  reducers: {
    selectMode(state, { payload: mode }) {
      if (mode === state.mode) return;
      state.mode = mode;
      resetComparison(state);
    },
    startBrowsing(state) {
      state.isBrowsing = true;
      state.fanDeckId = null;
    },
    selectFanDeck(state, { payload: fanDeckId }) {
      state.fanDeckId = fanDeckId;
    },
    stopBrowsing(state) {
      state.isBrowsing = false;
    },
    selectZone(state, { payload: zone }) {
      state.isZoneOutlined = true;
      if (zone === state.zone) return;
      state.zone = zone;
      resetComparison(state);
    },
    selectRoom(state, { payload: roomId }) {
      if (roomId !== state.scheme.roomId) updateScheme(state, { roomId });
    },
    /** Paints the selected zone, or the active side of a comparison. */
    selectShade(state, { payload: shade }) {
      if (state.mode === 'paint') {
        setZoneShade(state, shade);
        return;
      }
      const { comparison } = state;
      comparison[comparison.activeSide] = shade;
      if (!comparison.right) comparison.activeSide = 'right';
    },
    selectSide(state, { payload: side }) {
      state.comparison.activeSide = side;
    },
    keepSide(state, { payload: side }) {
      setZoneShade(state, state.comparison[side]);
      state.mode = 'paint';
    },
    clearZone(state) {
      setZoneShade(state, null);
    },
    clearScheme(state) {
      showScheme(state, { ...EMPTY_SCHEME, roomId: state.scheme.roomId });
    },
    openScheme(state, { payload: scheme }) {
      showScheme(state, scheme);
    },
    /** Paints the given zones and keeps the others. The result is a new, unsaved scheme. */
    mergeShades(state, { payload: { shadesByZone, removedZones } }) {
      const keptEntries = Object.entries(state.scheme.shadesByZone).filter(
        ([zone]) => !removedZones.includes(zone),
      );
      showScheme(state, {
        shadesByZone: { ...Object.fromEntries(keptEntries), ...shadesByZone },
        removedZones,
        savedSchemeId: null,
      });
    },
    finishSave(state, { payload: savedSchemeId }) {
      state.scheme = { ...state.scheme, savedSchemeId, removedZones: [] };
      state.mode = 'saved';
    },
    undoChange(state) {
      state.scheme = state.undoStack.pop() ?? state.scheme;
    },
  },
});
