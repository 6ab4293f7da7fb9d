import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import { findRoomTemplate } from '../rooms/roomTemplates';
import Touchable from '../Touchable';
import RoomPickerSheet from './RoomPickerSheet';

const PILL_HEIGHT = 36;
const PILL_HIT_SLOP = (sizes.touchTarget - PILL_HEIGHT) / 2;

/** The room picker and Undo, as children of RoomPreview. */
export default function RoomControls({ scheme, canUndo, onRoomChange, onUndo }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roomName = findRoomTemplate(scheme.roomId).name;

  function handleRoomChange(roomId) {
    setIsPickerOpen(false);
    onRoomChange(roomId);
  }

  return (
    <>
      <Touchable
        label={`${roomName}, change room`}
        onPress={() => setIsPickerOpen(true)}
        hitSlop={PILL_HIT_SLOP}
        style={styles.pill}
      >
        <AppText variant="control" maxFontSizeMultiplier={1.25}>
          {roomName}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      {canUndo && (
        <Touchable label="Undo" onPress={onUndo} hitSlop={PILL_HIT_SLOP} style={styles.pill}>
          <Icon name="arrow-undo-outline" size={16} />
          <AppText variant="control" maxFontSizeMultiplier={1.25}>
            Undo
          </AppText>
        </Touchable>
      )}
      {isPickerOpen && (
        <RoomPickerSheet
          scheme={scheme}
          onChange={handleRoomChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
