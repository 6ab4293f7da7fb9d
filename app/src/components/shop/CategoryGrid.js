import { useMemo } from 'react';
import { listCategories } from '../../utils/products';
import EmptyState from '../EmptyState';
import List from '../List';
import CategoryCard from './CategoryCard';

function renderCategory(category, index) {
  return <CategoryCard category={category} index={index} />;
}

export default function CategoryGrid({ products, refetch }) {
  const categories = useMemo(() => listCategories(products), [products]);
  return (
    <List
      items={categories}
      renderItem={renderCategory}
      keyExtractor={(category) => category.name}
      columnCount={2}
      refetch={refetch}
      empty={
        <EmptyState
          title="No products yet"
          message="Products appear here as soon as they go on sale."
          actionTitle="Check again"
          onAction={refetch}
        />
      }
    />
  );
}
