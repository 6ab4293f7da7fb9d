import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ProductShadesHeader from '../components/shades/ProductShadesHeader';
import ShadeBrowser from '../components/shades/ShadeBrowser';
import { useProducts } from '../hooks/useProducts';
import { useProductShades } from '../hooks/useProductShades';
import { addRecentShade } from '../store/recentShadesSlice';

/** The picker behind "Tint this product": the shades that have a formula in the product. */
export default function ProductShadesScreen({ navigation, route }) {
  const { productId } = route.params;
  const dispatch = useDispatch();
  const { data: products } = useProducts();
  const product = products?.find(({ id }) => id === productId);
  const isWithdrawn = products && !product;
  const shadesQuery = useProductShades(productId);

  const openFormula = useCallback(
    (shade) => {
      dispatch(addRecentShade(shade.id));
      navigation.navigate('Formula', { shadeId: shade.id, productId });
    },
    [dispatch, navigation, productId],
  );

  return (
    <Screen
      header={<ProductShadesHeader product={product} />}
      offlineMessage="Connect to tint this product."
    >
      <ShadeBrowser
        query={shadesQuery}
        onShadePress={openFormula}
        empty={
          <EmptyState
            title={isWithdrawn ? 'No longer available' : 'No shades to tint yet'}
            message={
              isWithdrawn
                ? 'This product has been withdrawn from the range.'
                : 'This product has no formulas so far. You can still order it untinted.'
            }
            actionTitle="Go back"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}
