import { useState } from 'react';
import SyncFailureBanner from '../components/cart/SyncFailureBanner';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import CartBar from '../components/shop/CartBar';
import { CATEGORY_PICTURE_HEIGHT } from '../components/shop/CategoryCard';
import CategoryGrid from '../components/shop/CategoryGrid';
import ProductList from '../components/shop/ProductList';
import SkeletonCards from '../components/SkeletonCards';
import TabHeader from '../components/TabHeader';
import Toolbar from '../components/Toolbar';
import { useCartLineCount } from '../hooks/useCart';
import { useShopProducts } from '../hooks/useShopProducts';
import { searchProducts } from '../utils/products';

export default function ShopScreen() {
  const productsQuery = useShopProducts();
  const hasCartLines = useCartLineCount() > 0;
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const isSearching = searchText !== '';

  function renderProducts(products) {
    if (!isSearching) return <CategoryGrid products={products} refetch={productsQuery.refetch} />;
    return (
      <ProductList
        scrollResetKey={searchText}
        products={searchProducts(products, searchText)}
        refetch={productsQuery.refetch}
        empty={
          <EmptyState
            icon="search-outline"
            title="No products found"
            message={`Nothing matches “${searchText}”. Try a product name, a base or a category.`}
            actionTitle="Browse categories"
            onAction={() => setInputText('')}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={<TabHeader title="Shop" />}
      footer={isSearching && hasCartLines && <CartBar />}
      offlineMessage="Connect to add to your cart."
    >
      <SyncFailureBanner />
      <Toolbar>
        <SearchField placeholder="Search products" value={inputText} onChangeText={setInputText} />
      </Toolbar>
      <QueryContent
        query={productsQuery}
        subject="the Shop"
        skeleton={
          <SkeletonCards count={6} columnCount={2} pictureHeight={CATEGORY_PICTURE_HEIGHT} />
        }
      >
        {renderProducts}
      </QueryContent>
    </Screen>
  );
}
