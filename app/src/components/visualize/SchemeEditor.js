import { StyleSheet, View } from 'react-native';
import { ShadeSelectionContext } from '../../context/ShadeSelectionContext';
import { listPaintedZones } from '../../utils/schemes';
import { ROOM_ASPECT_RATIO } from '../rooms/roomTemplates';
import TextButton from '../TextButton';
import ColorNote from './ColorNote';
import ComparisonPreview from './ComparisonPreview';
import DeckBrowser from './DeckBrowser';
import EditorControls from './EditorControls';
import PreviewFrame from './PreviewFrame';
import RoomControls from './RoomControls';
import RoomPreview from './RoomPreview';

const COMPARISON_ASPECT_RATIO = 1;

/** The body of Paint and Compare: the preview, above the controls or the fan decks. */
export default function SchemeEditor({ editor, fanDeckId }) {
  const { mode, scheme, zone, comparison, isBrowsing, selectShade } = editor;
  const isComparing = mode === 'compare';
  const selectedShade = isComparing ? comparison[comparison.activeSide] : scheme.shadesByZone[zone];
  const canClear = !isComparing && !isBrowsing && listPaintedZones(scheme.shadesByZone).length > 1;

  return (
    <ShadeSelectionContext value={{ selectedShadeId: selectedShade?.id, selectShade }}>
      <PreviewFrame minAspectRatio={isComparing ? COMPARISON_ASPECT_RATIO : ROOM_ASPECT_RATIO}>
        {isComparing ? (
          <ComparisonPreview
            scheme={scheme}
            zone={zone}
            comparison={comparison}
            onSideChange={editor.selectSide}
          />
        ) : (
          <RoomPreview
            scheme={scheme}
            outlinedZone={editor.isZoneOutlined ? zone : null}
            onZonePress={editor.selectZone}
          >
            {!isBrowsing && (
              <RoomControls
                scheme={scheme}
                canUndo={editor.undoStack.length > 0}
                onRoomChange={editor.selectRoom}
                onUndo={editor.undoChange}
              />
            )}
          </RoomPreview>
        )}
      </PreviewFrame>
      <ColorNote>
        {canClear && (
          <TextButton title="Clear all" color="textMuted" onPress={editor.clearScheme} />
        )}
      </ColorNote>
      {isBrowsing ? (
        <View style={styles.browser}>
          <DeckBrowser fanDeckId={fanDeckId} />
        </View>
      ) : (
        <EditorControls editor={editor} />
      )}
    </ShadeSelectionContext>
  );
}

const styles = StyleSheet.create({
  // The basis leaves no free space, which holds the preview at its minimum height.
  browser: { flexBasis: '100%', flexShrink: 1 },
});
