import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import Divider from './Divider';
import Touchable from './Touchable';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A white bordered surface. With `onPress` the whole card is one button. */
export default function Card({ isPadded, hasDividers, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, isPadded && styles.padded, style]} {...containerProps}>
      {hasDividers ? insertDividers(children) : children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
});
