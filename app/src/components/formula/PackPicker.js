import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { formatVolume } from '../../utils/format';
import SectionLabel from '../SectionLabel';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';

const SEGMENT_WIDTH = 52;
const INLINE_LABEL_WIDTH = 68;
// The stepper, the gap before it and the screen's margins.
const RESERVED_WIDTH = 164;

/** Pack size and number of packs: side by side where they fit, or else on a line each. */
export default function PackPicker({ products, selection, packCountField }) {
  const showToast = useToast();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { product, packSize, changeSelection } = selection;

  // Measured for the product with the most sizes, so that choosing another does not move the rows.
  const maxSizeCount = Math.max(...products.map(({ packSizes }) => packSizes.length));
  const segmentsWidth = maxSizeCount * SEGMENT_WIDTH * fontScale;
  const isStacked = segmentsWidth > windowWidth - RESERVED_WIDTH;
  const fieldStyle = isStacked ? styles.inlineField : styles.field;
  const labelStyle = isStacked && { width: INLINE_LABEL_WIDTH * fontScale };

  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      <View style={[fieldStyle, !isStacked && styles.packSizeField]}>
        <SectionLabel title="Pack size" style={labelStyle} />
        <SegmentedControl
          label="Pack size"
          options={product.packSizes.map(({ id, volumeMl }) => ({
            value: id,
            title: formatVolume(volumeMl),
          }))}
          value={packSize.id}
          onChange={(packSizeId) => changeSelection({ packSizeId })}
          style={isStacked && [styles.inlineSegments, { flexBasis: segmentsWidth }]}
        />
      </View>
      <View style={fieldStyle}>
        <SectionLabel title="Packs" style={labelStyle} />
        <Stepper
          label="Packs"
          value={packCountField.value}
          max={MAX_LINE_QUANTITY}
          onChange={packCountField.onChange}
          onExceedMax={() =>
            showToast(`You can order up to ${MAX_LINE_QUANTITY} packs.`, { tone: 'info' })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  field: { gap: spacing.sm },
  packSizeField: { flex: 1 },
  inlineField: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // With flexShrink as well, Yoga would ignore flexBasis and never wrap the line.
  inlineSegments: { flexGrow: 1, maxWidth: '100%' },
});
