import { Pressable, StyleSheet } from 'react-native';

/** The base of every control. Without `label`, screen readers speak the text inside it. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
