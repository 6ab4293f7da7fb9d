import { useIsOffline } from '../../hooks/useIsOffline';
import { formatVolume, joinDetails } from '../../utils/format';
import Card from '../Card';
import InlineQueryContent from '../InlineQueryContent';
import ItemThumbnail from '../ItemThumbnail';
import ListRow from '../ListRow';
import Section from '../Section';
import SkeletonCards from '../SkeletonCards';

/** "500 ml, 1, 4, 10 L": only the last of the litre sizes keeps its unit. */
function formatPackSizes(packSizes) {
  return packSizes
    .map(({ volumeMl }) => formatVolume(volumeMl))
    .join(', ')
    .replace(/\sL,/g, ',');
}

/** The products in which a shade has a formula. `shadeQuery` comes from `useShade`. */
export default function ShadeProducts({ shadeQuery, onProductPress }) {
  const isOffline = useIsOffline();
  return (
    <Section title="Available in">
      <InlineQueryContent
        query={shadeQuery}
        subject="the products"
        skeleton={<SkeletonCards count={2} thumbnailSize={32} />}
      >
        {({ products }) => (
          <Card hasDividers>
            {products.map((product) => (
              <ListRow
                key={product.id}
                leading={<ItemThumbnail imageUrl={product.imageUrl} />}
                title={product.name}
                subtitle={joinDetails(product.baseName, formatPackSizes(product.packSizes))}
                onPress={isOffline ? undefined : () => onProductPress(product)}
              />
            ))}
          </Card>
        )}
      </InlineQueryContent>
    </Section>
  );
}
