import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { ZONES, ZONE_LABELS } from '../../constants/zones';
import { joinDetails } from '../../utils/format';
import { buildCoordinatedScheme } from '../../utils/relatedShades';
import { describeShades, getZoneHexes } from '../../utils/schemes';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import RoomDrawing from '../rooms/RoomDrawing';
import Section from '../Section';
import Swatch from '../Swatch';

/** A room with `shade` on its walls and a matching trim and ceiling, which `onPress` receives. */
export default function CoordinatedScheme({ shades, shade, onPress }) {
  const shadesByZone = useMemo(() => buildCoordinatedScheme(shades, shade), [shades, shade]);
  if (!shadesByZone) return null;

  return (
    <Section title="Coordinated scheme">
      <Card
        hasDividers
        label={`See it in a room: ${describeShades(shadesByZone)}`}
        onPress={() => onPress(shadesByZone)}
      >
        <View style={styles.preview}>
          <RoomDrawing
            zoneHexes={getZoneHexes(shadesByZone)}
            cropAspectRatio={1}
            style={styles.room}
          />
          <View style={styles.zones}>
            {ZONES.map((zone) => (
              <View key={zone} style={styles.zone}>
                <Swatch hex={shadesByZone[zone].hex} size={32} radius={radii.tag} />
                <View style={styles.zoneText}>
                  <AppText variant="captionStrong" numberOfLines={2}>
                    {shadesByZone[zone].name}
                  </AppText>
                  <AppText variant="small" color="textMuted">
                    {joinDetails(ZONE_LABELS[zone], shadesByZone[zone].code)}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
        </View>
        <ListRow
          title="See it in a room"
          titleColor="primary"
          trailing={<Icon name="chevron-forward" size={18} color="primary" />}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  room: { width: '40%', borderRadius: radii.input },
  zones: { flex: 1, gap: spacing.sm },
  zone: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  zoneText: { flex: 1 },
});
