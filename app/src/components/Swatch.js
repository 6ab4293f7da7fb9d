import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';

/** A shade's exact hex, flat, with a faint inner line so that whites show. */
export default function Swatch({ hex, size, radius = radii.input, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.swatch,
        { width: size, height: size, borderRadius: radius, backgroundColor: hex },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { borderWidth: 1, borderColor: colors.swatchOutline },
});
