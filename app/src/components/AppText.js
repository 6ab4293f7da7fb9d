import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, colors, typography } from '../constants/theme';

/** All text. `variant` names a typography token and `color` a colour token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
