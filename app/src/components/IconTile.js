import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import Icon from './Icon';

/** An icon on a soft square, for the start of a ListRow. */
export default function IconTile({ icon, tone = 'primary' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
