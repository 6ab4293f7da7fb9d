import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useEditCart } from '../../hooks/useCart';
import { useFormatters } from '../../hooks/useFormatters';
import { useWindowSize } from '../../hooks/useWindowSize';
import { calculateLineTotal, formatLineLabel } from '../../utils/cartLines';
import { formatItemDetails, formatItemTitle, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import DoubleTapGuard from '../DoubleTapGuard';
import IconButton from '../IconButton';
import ItemThumbnail from '../ItemThumbnail';
import Tag from '../Tag';
import LineStepper from './LineStepper';
import UnitPrice from './UnitPrice';

const THUMBNAIL_SIZE = 48;
const NARROW_THUMBNAIL_SIZE = 36;

function CartLineRow({ line, index, isLast, previousUnitPrice, isDisabled }) {
  const editCart = useEditCart();
  const showToast = useToast();
  const { formatCurrency } = useFormatters();
  const { isNarrow } = useWindowSize();
  const title = formatItemTitle(line);
  const details = joinDetails(
    formatItemDetails(line),
    line.baseName && !line.shadeId && 'Untinted',
  );

  function removeLine() {
    editCart({ line, quantity: 0 });
    const restoreLine = () => editCart({ line, quantity: line.quantity, insertIndex: index });
    // The server would refuse to take an unavailable line back.
    const action = line.isAvailable ? { title: 'Undo', onPress: restoreLine } : undefined;
    showToast(`${title} removed`, { action });
  }

  return (
    <CardSegment isFirst={index === 0} isLast={isLast} style={styles.row}>
      <View style={styles.item}>
        <ItemThumbnail
          shadeHex={line.shadeHex}
          imageUrl={line.imageUrl}
          size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {details !== '' && (
            <AppText variant="caption" color="textMuted">
              {details}
            </AppText>
          )}
          <UnitPrice price={line.unitPrice} previousPrice={previousUnitPrice} />
        </View>
        <View style={styles.remove}>
          <IconButton
            icon="trash-outline"
            label={`Remove ${formatLineLabel(line)}`}
            size={20}
            color={line.isAvailable ? 'textMuted' : 'danger'}
            isDisabled={isDisabled}
            onPress={removeLine}
          />
          {/* A removal moves the next row to the position that was tapped. */}
          <DoubleTapGuard key={index} />
        </View>
      </View>
      <View style={[styles.amounts, !isNarrow && styles.indented]}>
        {line.isAvailable ? (
          <LineStepper line={line} isDisabled={isDisabled} />
        ) : (
          <Tag title="No longer available" tone="danger" icon="alert-circle" />
        )}
        <AppText
          variant="heading"
          color={line.isAvailable ? 'text' : 'textMuted'}
          isNumeric
          style={styles.total}
        >
          {formatCurrency(calculateLineTotal(line))}
        </AppText>
      </View>
    </CardSegment>
  );
}

export default memo(CartLineRow);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  item: { flexDirection: 'row' },
  // The text may run into the blank margin of the remove button.
  text: { flex: 1, justifyContent: 'center', marginLeft: spacing.md, marginRight: -spacing.md },
  remove: { alignSelf: 'flex-start' },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  indented: { marginLeft: THUMBNAIL_SIZE + spacing.md },
  total: { marginLeft: 'auto' },
});
