import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { findRoomTemplate } from '../rooms/roomTemplates';
import RoomControlButton from './RoomControlButton';
import RoomPickerSheet from './RoomPickerSheet';

/** The room picker and Undo: over the room's floor, or beside the room when its floor is cropped. */
export default function RoomControls({ scheme, canUndo, onRoomChange, onUndo }) {
  const { isShort } = useWindowSize();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roomName = findRoomTemplate(scheme.roomId).name;

  function handleRoomChange(roomId) {
    setIsPickerOpen(false);
    onRoomChange(roomId);
  }

  return (
    <View style={isShort ? styles.column : styles.overlay}>
      <RoomControlButton
        title={isShort ? 'Room' : roomName}
        label={`${roomName}, change room`}
        icon={isShort ? 'home-outline' : 'chevron-down'}
        isTile={isShort}
        onPress={() => setIsPickerOpen(true)}
      />
      <RoomControlButton
        title="Undo"
        icon="arrow-undo-outline"
        isTile={isShort}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      {isPickerOpen && (
        <RoomPickerSheet
          scheme={scheme}
          onChange={handleRoomChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, marginLeft: spacing.sm },
  overlay: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
