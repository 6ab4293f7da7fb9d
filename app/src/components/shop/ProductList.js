import List from '../List';
import ProductCard from './ProductCard';

function renderProduct(product) {
  return <ProductCard product={product} />;
}

export default function ProductList({ products, refetch, empty }) {
  return <List items={products} renderItem={renderProduct} refetch={refetch} empty={empty} />;
}
