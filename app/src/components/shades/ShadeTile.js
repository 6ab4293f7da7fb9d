import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Card from '../Card';

export const TILE_SWATCH_HEIGHT = 84;

/** A cell of a shade grid. `onPress` receives the shade. A hex search adds `shade.closeness`. */
export default function ShadeTile({ shade, onPress }) {
  const { name, code, hex, closeness } = shade;
  return (
    <Card
      label={[name, code, closeness].filter(Boolean).join(', ')}
      onPress={() => onPress(shade)}
      style={styles.tile}
    >
      <View style={[styles.swatch, { backgroundColor: hex }]} />
      <View style={styles.text}>
        <AppText variant="captionStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {code}
        </AppText>
        {closeness && (
          <AppText variant="smallStrong" color="primary" style={styles.closeness}>
            {closeness}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.button },
  swatch: {
    height: TILE_SWATCH_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.swatchOutline,
  },
  text: { flexGrow: 1, padding: spacing.sm },
  closeness: { marginTop: 'auto', paddingTop: spacing.xs },
});
