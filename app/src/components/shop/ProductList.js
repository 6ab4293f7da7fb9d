import List from '../List';
import ProductCard from './ProductCard';

function renderProduct(product) {
  return <ProductCard product={product} />;
}

export default function ProductList({ products, ...listProps }) {
  return <List items={products} renderItem={renderProduct} {...listProps} />;
}
