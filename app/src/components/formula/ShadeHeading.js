import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import AppText from '../AppText';
import Swatch from '../Swatch';

export default function ShadeHeading({ hex, name, details }) {
  return (
    <View style={styles.row}>
      <Swatch hex={hex} size={56} radius={radii.button} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
