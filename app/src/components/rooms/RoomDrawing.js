import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { buildRoomPaths } from './roomPaths';
import { calculateCrop, findRoomTemplate, ROOM_ASPECT_RATIO } from './roomTemplates';
import ZoneTapTarget from './ZoneTapTarget';

/**
 * A room painted with `zoneHexes` (`{ walls?, trim?, ceiling? }`), as wide as its parent.
 * `cropAspectRatio` (width / height) selects a slice that shows `focusZone`.
 * `onZonePress` receives a tapped zone.
 */
function RoomDrawing({
  roomId,
  zoneHexes,
  highlightedZone,
  cropAspectRatio = ROOM_ASPECT_RATIO,
  focusZone,
  onZonePress,
  accessibilityLabel,
  style,
}) {
  const template = findRoomTemplate(roomId);
  const crop = calculateCrop(template, cropAspectRatio, focusZone);
  const paths = buildRoomPaths(template, zoneHexes, highlightedZone);

  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
      accessibilityRole={accessibilityLabel ? 'image' : undefined}
      style={[styles.container, { aspectRatio: cropAspectRatio }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}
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
