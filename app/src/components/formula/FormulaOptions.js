import { StyleSheet, View } from 'react-native';
import { MAX_LINE_QUANTITY } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { formatVolume, joinDetails } from '../../utils/format';
import ChipGroup from '../ChipGroup';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';

const MIN_SEGMENT_WIDTH = 52;

/** The recipe names the base, so a chip needs it only to tell two bases of one range apart. */
function getProductTitle(product, products) {
  const isAmbiguous = products.some(({ id, name }) => name === product.name && id !== product.id);
  return isAmbiguous ? joinDetails(product.name, product.baseName) : product.name;
}

/** Product, pack size and number of packs. `action` sits at the end of the first label's line. */
export default function FormulaOptions({ products, selection, packCountField, action }) {
  const showToast = useToast();
  const { product, packSize, changeSelection } = selection;

  return (
    <>
      <Section title="Product" action={action}>
        <ChipGroup
          label="Product"
          options={products.map((option) => ({
            value: option.id,
            title: getProductTitle(option, products),
          }))}
          value={product.id}
          onChange={(productId) => changeSelection({ productId })}
        />
      </Section>
      <View style={styles.row}>
        <Section
          title="Pack size"
          style={[styles.packSize, { flexBasis: product.packSizes.length * MIN_SEGMENT_WIDTH }]}
        >
          <SegmentedControl
            label="Pack size"
            options={product.packSizes.map(({ id, volumeMl }) => ({
              value: id,
              title: formatVolume(volumeMl),
            }))}
            value={packSize.id}
            onChange={(packSizeId) => changeSelection({ packSizeId })}
          />
        </Section>
        <Section title="Packs">
          <Stepper
            label="Packs"
            value={packCountField.value}
            max={MAX_LINE_QUANTITY}
            onChange={packCountField.onChange}
            onExceedMax={() =>
              showToast(`You can order up to ${MAX_LINE_QUANTITY} packs.`, { tone: 'info' })
            }
          />
        </Section>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  packSize: { flexGrow: 1, flexShrink: 1 },
});
