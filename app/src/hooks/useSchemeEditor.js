import { useNavigation, useRoute } from '@react-navigation/native';
import { bindActionCreators } from '@reduxjs/toolkit';
import { useEffect, useMemo, useReducer } from 'react';
import { useDispatch } from 'react-redux';
import { addRecentShade } from '../store/recentShadesSlice';
import { INITIAL_EDITOR_STATE, schemeEditorSlice } from '../utils/schemeEditor';
import { listPaintedZones, resolveZoneShades } from '../utils/schemes';
import { useShadeCatalogue, useShadeLookup } from './useShadeCatalogue';

/** Passes the shades in the route's `{ walls, trim, ceiling }` params to `onShadesReceived`. */
function useRouteShades(onShadesReceived) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isComplete } = useShadeCatalogue();
  const shadesById = useShadeLookup();

  useEffect(() => {
    if (!params || listPaintedZones(params).length === 0) return;
    const result = resolveZoneShades(params, (shadeId) => shadesById.get(shadeId));
    // An unknown id may be in a fan deck that has not loaded yet.
    if (result.removedZones.length > 0 && !isComplete) return;
    onShadesReceived(result);
    // Otherwise a catalogue update would apply the params again, over later edits.
    navigation.replaceParams({});
  }, [navigation, params, isComplete, shadesById, onShadesReceived]);
}

/** Returns the editor's state and its actions. The actions keep their identity between renders. */
export function useSchemeEditor() {
  const dispatchToStore = useDispatch();
  const [state, dispatch] = useReducer(schemeEditorSlice.reducer, INITIAL_EDITOR_STATE);

  const actions = useMemo(() => {
    const editorActions = bindActionCreators(schemeEditorSlice.actions, dispatch);
    function selectShade(shade) {
      editorActions.selectShade(shade);
      dispatchToStore(addRecentShade(shade.id));
    }
    return { ...editorActions, selectShade };
  }, [dispatchToStore]);
  useRouteShades(actions.mergeShades);

  return { ...state, ...actions };
}
