import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { buildRoomPaths } from './roomPaths';
import { findRoomTemplate, ROOM_ASPECT_RATIO, ROOM_HEIGHT, ROOM_WIDTH } from './roomTemplates';
import ZoneTapTarget from './ZoneTapTarget';

/** Returns the full-height slice centred on `focusX`, clamped to the drawing's bounds. */
function calculateCrop(focusX, aspectRatio) {
  const width = Math.min(ROOM_HEIGHT * aspectRatio, ROOM_WIDTH);
  const x = Math.min(Math.max(focusX - width / 2, 0), ROOM_WIDTH - width);
  return { x, width };
}

/**
 * A room painted with `zoneHexes` (`{ walls?, trim?, ceiling? }`), as wide as its parent.
 * `cropAspectRatio` (width / height) selects a portrait slice; `onZonePress` receives a tapped zone.
 */
function RoomDrawing({
  roomId,
  zoneHexes,
  highlightedZone,
  cropAspectRatio = ROOM_ASPECT_RATIO,
  onZonePress,
  accessibilityLabel,
  style,
}) {
  const template = findRoomTemplate(roomId);
  const crop = calculateCrop(template.focusX, cropAspectRatio);
  const paths = buildRoomPaths(template, zoneHexes, highlightedZone);

  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={accessibilityLabel ? 'image' : undefined}
      style={[styles.container, { aspectRatio: crop.width / ROOM_HEIGHT }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${crop.x} 0 ${crop.width} ${ROOM_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          {paths.map((pathProps, index) => (
            <Path key={index} {...pathProps} />
          ))}
        </G>
      </Svg>
      {onZonePress && <ZoneTapTarget roomId={roomId} crop={crop} onZonePress={onZonePress} />}
    </View>
  );
}

export default memo(RoomDrawing);

const styles = StyleSheet.create({
  container: { width: '100%', overflow: 'hidden' },
});
