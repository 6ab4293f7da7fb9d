import { memo, useContext } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { ShadeSelectionContext } from '../../context/ShadeSelectionContext';
import { getContrastingColor } from '../../utils/contrast';
import AppText from '../AppText';
import Icon from '../Icon';
import Swatch from '../Swatch';
import Touchable from '../Touchable';

const OptionContent = memo(function OptionContent({
  shade,
  swatchHeight,
  isNameHidden,
  isSelected,
  onSelect,
  style,
  children,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onSelect(shade);
  }

  return (
    <Touchable
      role="radio"
      label={[shade.name, shade.code, shade.closeness].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={handlePress}
      style={style}
    >
      <Swatch
        hex={shade.hex}
        radius={radii.button}
        style={[styles.swatch, { height: swatchHeight }]}
      >
        {isSelected && <Icon name="checkmark" size={24} color={getContrastingColor(shade.hex)} />}
      </Swatch>
      {!isNameHidden && (
        <AppText variant="small" numberOfLines={1} style={styles.name}>
          {shade.name}
        </AppText>
      )}
      {children}
    </Touchable>
  );
});

/**
 * A swatch that paints the room, with `children` under its name. A new selection re-renders the
 * content of only the two options whose `isSelected` changes.
 */
export default function ShadeOption(props) {
  const { selectedShadeId, selectShade } = useContext(ShadeSelectionContext);
  return (
    <OptionContent
      {...props}
      isSelected={props.shade.id === selectedShadeId}
      onSelect={selectShade}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: spacing.xs },
});
