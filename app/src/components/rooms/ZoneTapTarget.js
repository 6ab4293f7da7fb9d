import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findZoneAtPoint } from './roomTemplates';

// A longer movement is a scroll or a swipe, and must not select a zone.
const MAX_TAP_DISTANCE = 12;

/**
 * Covers a room drawing and reports the tapped zone. It uses one gesture and a hit test because
 * `onPress` on SVG paths does not fire on some Android devices.
 */
export default function ZoneTapTarget({ roomId, crop, onZonePress }) {
  const [layoutWidth, setLayoutWidth] = useState(crop.width);

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .withTestId('room-tap')
    .onStart(({ x, y }) => {
      const scale = crop.width / layoutWidth;
      const zone = findZoneAtPoint(roomId, { x: crop.x + x * scale, y: crop.y + y * scale });
      if (zone) {
        onZonePress(zone);
      }
    });

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => setLayoutWidth(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
        testID="room-tap-target"
      />
    </GestureDetector>
  );
}
