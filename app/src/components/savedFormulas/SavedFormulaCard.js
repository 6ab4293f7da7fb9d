import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { formatFullDate } from '../../utils/dates';
import { formatRecipePack, formatRecipeShade } from '../../utils/recipes';
import { getSavedFormulaTitle } from '../../utils/savedFormulas';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Swatch from '../Swatch';
import Tag from '../Tag';
import Touchable from '../Touchable';

export default function SavedFormulaCard({ savedFormula, isDeleteDisabled, onPress, onDelete }) {
  const { isNarrow } = useWindowSize();
  const { label, recipe, createdAt, isAvailable, isChanged } = savedFormula;
  const title = getSavedFormulaTitle(savedFormula);

  return (
    <Card>
      <Touchable onPress={onPress} style={styles.content}>
        <Swatch hex={recipe.shadeHex} style={{ width: isNarrow ? 32 : 56 }} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            {Boolean(label) && <AppText variant="caption">{formatRecipeShade(recipe)}</AppText>}
          </View>
          <AppText variant="caption" color="textMuted" style={!label && styles.heading}>
            {formatRecipePack(recipe)}
          </AppText>
          <View style={styles.status}>
            <AppText variant="caption" color="textMuted">
              Saved {formatFullDate(createdAt)}
            </AppText>
            {!isAvailable && <Tag title="Withdrawn" tone="danger" icon="close-circle" />}
            {isChanged && <Tag title="Changed" tone="accent" icon="swap-horizontal" />}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${title}`}
        size={20}
        color="textMuted"
        isDisabled={isDeleteDisabled}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  heading: { paddingRight: sizes.touchTarget - spacing.lg },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  deleteButton: { position: 'absolute', top: 0, right: 0 },
});
