import SyncFailureBanner from '../components/cart/SyncFailureBanner';
import CartButton from '../components/CartButton';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import CartBar from '../components/shop/CartBar';
import ProductList from '../components/shop/ProductList';
import ProductListSkeleton from '../components/shop/ProductListSkeleton';
import StackHeader from '../components/StackHeader';
import { useCartLineCount } from '../hooks/useCart';
import { useShopProducts } from '../hooks/useShopProducts';
import { filterByCategory } from '../utils/products';

export default function ProductsScreen({ navigation, route }) {
  const { category } = route.params;
  const productsQuery = useShopProducts();
  const hasCartLines = useCartLineCount() > 0;

  return (
    <Screen
      header={
        <StackHeader title={category}>
          <CartButton />
        </StackHeader>
      }
      footer={hasCartLines && <CartBar />}
      offlineMessage="Connect to add to your cart."
    >
      <SyncFailureBanner />
      <QueryContent query={productsQuery} subject="the products" skeleton={<ProductListSkeleton />}>
        {(products) => (
          <ProductList
            products={filterByCategory(products, category)}
            refetch={productsQuery.refetch}
            empty={
              <EmptyState
                title="Nothing in this category"
                message="Its products have moved or are no longer on sale."
                actionTitle="Browse the Shop"
                onAction={() => navigation.popTo('Tabs', { screen: 'Shop' })}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
