import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { getZoneHexes } from '../../utils/schemes';
import AppText from '../AppText';
import FittedRoomDrawing from '../rooms/FittedRoomDrawing';
import Swatch from '../Swatch';
import OptionCard from './OptionCard';

/** One side of a comparison. `shade` is null until one is chosen. */
export default function ComparisonPanel({ label, scheme, zone, shade, isSelected, onPress }) {
  const { isNarrow } = useWindowSize();
  const title = shade?.name ?? 'No shade yet';
  const hint = isSelected ? 'Choose one below' : 'Tap to choose';

  return (
    <OptionCard
      label={`${label}, ${title}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.panel}
    >
      <FittedRoomDrawing
        roomId={scheme.roomId}
        zoneHexes={getZoneHexes({ ...scheme.shadesByZone, [zone]: shade })}
        focusZone={zone}
        highlightedZone={isSelected && !shade ? zone : null}
      />
      <View style={styles.caption}>
        {shade && !isNarrow && <Swatch hex={shade.hex} size={32} radius={radii.tag} />}
        <View style={styles.text}>
          <AppText variant="captionStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {shade?.code ?? hint}
          </AppText>
        </View>
      </View>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  text: { flex: 1 },
});
