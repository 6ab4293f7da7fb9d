import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { UNPAINTED_ZONE_HEXES, ZONE_LABELS, ZONES } from '../../constants/zones';
import { describeZoneShade, getZoneHexes } from '../../utils/schemes';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import RoomDrawing from '../rooms/RoomDrawing';
import Swatch from '../Swatch';

const SWATCH_SIZE = 18;

/** A painted thumbnail beside the shade of each zone. */
export default function SchemeSummary({ scheme }) {
  const zoneHexes = getZoneHexes(scheme.shadesByZone);
  return (
    <View style={styles.summary}>
      <Card style={styles.thumbnail}>
        <RoomDrawing roomId={scheme.roomId} zoneHexes={zoneHexes} />
      </Card>
      <View style={styles.zones}>
        {ZONES.map((zone) => (
          <View key={zone} style={styles.zone}>
            {scheme.removedZones.includes(zone) ? (
              <Icon name="alert-circle" size={SWATCH_SIZE} color="accent" />
            ) : (
              <Swatch
                hex={zoneHexes[zone] ?? UNPAINTED_ZONE_HEXES[zone]}
                size={SWATCH_SIZE}
                radius={SWATCH_SIZE / 3}
              />
            )}
            <AppText variant="caption" color="textMuted" style={styles.label}>
              {ZONE_LABELS[zone]}
            </AppText>
            <AppText
              variant="control"
              color={zoneHexes[zone] ? 'text' : 'textMuted'}
              numberOfLines={2}
              style={styles.name}
            >
              {describeZoneShade(scheme, zone)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: '34%', borderRadius: radii.input },
  zones: { flex: 1, gap: spacing.sm },
  zone: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 44 },
  name: { flex: 1 },
});
