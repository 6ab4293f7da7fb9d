import { MAX_CART_LINE_COUNT, MAX_LINE_QUANTITY } from '../../constants/limits';
import { formatItemTitle, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ItemThumbnail from '../ItemThumbnail';
import ListRow from '../ListRow';
import Sheet from '../Sheet';

const SKIP_REASONS = {
  item_unavailable: 'No longer available',
  quantity_limit: `It would take that cart line past ${MAX_LINE_QUANTITY} packs`,
  line_limit: `Your cart is full at ${MAX_CART_LINE_COUNT} lines`,
};

/** Names the lines that "Order again" could not add. */
export default function SkippedLinesSheet({ skippedLines, hasAddedLines, onViewCart, onClose }) {
  return (
    <Sheet
      title={hasAddedLines ? "Some items weren't added" : 'Nothing was added'}
      onClose={onClose}
      footer={<Button title="View cart" onPress={onViewCart} />}
    >
      {hasAddedLines && <AppText color="textMuted">The rest of the order is in your cart.</AppText>}
      <Card hasDividers>
        {skippedLines.map(({ line, reason }) => (
          <ListRow
            key={line.id}
            leading={<ItemThumbnail shadeHex={line.shadeHex} imageUrl={line.imageUrl} size={40} />}
            title={joinDetails(formatItemTitle(line), line.shadeName)}
            subtitle={SKIP_REASONS[reason]}
          />
        ))}
      </Card>
    </Sheet>
  );
}
