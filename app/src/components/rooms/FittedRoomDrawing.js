import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import RoomDrawing from './RoomDrawing';
import { ROOM_ASPECT_RATIO } from './roomTemplates';

/** A RoomDrawing that is cropped to fill its parent. */
export default function FittedRoomDrawing(drawingProps) {
  const [aspectRatio, setAspectRatio] = useState(ROOM_ASPECT_RATIO);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is detached while another one is open measures zero.
    if (layout.width > 0 && layout.height > 0) setAspectRatio(layout.width / layout.height);
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <RoomDrawing cropAspectRatio={aspectRatio} style={styles.drawing} {...drawingProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // Out of the flow, so that the drawing's size cannot change the size that is measured.
  drawing: { position: 'absolute' },
});
