import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsShortWithKeyboard } from '../../hooks/useIsShortWithKeyboard';
import ItemThumbnail from '../ItemThumbnail';
import ListRow from '../ListRow';
import StackHeader from '../StackHeader';

/** The header of the shade picker, with the product being tinted once it is known. */
export default function ProductShadesHeader({ product }) {
  const hasSpaceForProduct = !useIsShortWithKeyboard();
  return (
    <View>
      <StackHeader title="Choose a shade" />
      {product && hasSpaceForProduct && (
        <ListRow
          leading={<ItemThumbnail imageUrl={product.imageUrl} size={40} />}
          title={product.name}
          subtitle={product.baseName}
          style={styles.product}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  product: { paddingTop: 0, paddingBottom: spacing.sm },
});
