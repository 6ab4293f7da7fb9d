import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import ItemThumbnail from '../ItemThumbnail';
import TextButton from '../TextButton';
import PackRow from './PackRow';

export const PRODUCT_PICTURE_SIZE = 76;

function describeProduct({ tintable, baseName }) {
  if (!tintable) return baseName ?? 'Ready mixed';
  return baseName ? `${baseName}, sold untinted` : 'Sold untinted';
}

export default function ProductCard({ product }) {
  const navigation = useNavigation();
  return (
    <Card hasDividers>
      <View style={styles.header}>
        <ItemThumbnail imageUrl={product.imageUrl} size={PRODUCT_PICTURE_SIZE} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {product.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeProduct(product)}
          </AppText>
          {product.tintable && (
            <TextButton
              title="Tint this product"
              label={`Tint this product: ${joinDetails(product.name, product.baseName)}`}
              icon="color-palette-outline"
              onPress={() => navigation.navigate('ProductShades', { productId: product.id })}
            />
          )}
        </View>
      </View>
      {product.packSizes.map((packSize) => (
        <PackRow key={packSize.id} product={product} packSize={packSize} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: 2 },
});
