import { StyleSheet, View } from 'react-native';
import { describeShades, getZoneHexes } from '../../utils/schemes';
import Card from '../Card';
import FittedRoomDrawing from '../rooms/FittedRoomDrawing';
import { findRoomTemplate } from '../rooms/roomTemplates';

/** The painted room, filling its parent, with its controls as `children`. */
export default function RoomPreview({ scheme, outlinedZone, onZonePress, children }) {
  const { roomId, shadesByZone } = scheme;
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <FittedRoomDrawing
          roomId={roomId}
          zoneHexes={getZoneHexes(shadesByZone)}
          highlightedZone={outlinedZone}
          onZonePress={onZonePress}
          accessibilityLabel={`${findRoomTemplate(roomId).name}, ${describeShades(shadesByZone)}`}
        />
      </Card>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  card: { flex: 1 },
});
