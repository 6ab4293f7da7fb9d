import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { describeShades, getZoneHexes } from '../../utils/schemes';
import Card from '../Card';
import FittedRoomDrawing from '../rooms/FittedRoomDrawing';
import { findRoomTemplate } from '../rooms/roomTemplates';

/** The painted room, filling its parent. `children` are controls over its bottom edge. */
export default function RoomPreview({ scheme, outlinedZone, onZonePress, children }) {
  const { roomId, shadesByZone } = scheme;
  return (
    <Card style={styles.card}>
      <FittedRoomDrawing
        roomId={roomId}
        zoneHexes={getZoneHexes(shadesByZone)}
        highlightedZone={outlinedZone}
        onZonePress={onZonePress}
        accessibilityLabel={`${findRoomTemplate(roomId).name}, ${describeShades(shadesByZone)}`}
      />
      <View style={styles.overlay}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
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
