import { useCallback } from 'react';
import { useCart, useCartQuery } from '../../hooks/useCart';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { findLine, getLineKey } from '../../utils/cartLines';
import List from '../List';
import QueryContent from '../QueryContent';
import SkeletonCards from '../SkeletonCards';
import CartLineRow from './CartLineRow';

/** A price that differs from the one in `reviewedLines` is shown beside it. */
export default function CartLineList({ reviewedLines, isDisabled, footer, empty }) {
  const cartQuery = useCartQuery();
  useRefetchOnFocus(cartQuery);
  const lines = useCart((cart) => cart.items);
  const lastIndex = lines.length - 1;

  const renderLine = useCallback(
    (line, index) => (
      <CartLineRow
        line={line}
        index={index}
        isLast={index === lastIndex}
        previousUnitPrice={findLine(reviewedLines ?? [], line)?.unitPrice}
        isDisabled={isDisabled}
      />
    ),
    [lastIndex, reviewedLines, isDisabled],
  );

  return (
    <QueryContent
      query={cartQuery}
      subject="your cart"
      skeleton={<SkeletonCards count={3} thumbnailSize={48} lineCount={3} />}
    >
      {() => (
        <List
          items={lines}
          renderItem={renderLine}
          keyExtractor={getLineKey}
          gap={0}
          refetch={cartQuery.refetch}
          footer={footer}
          empty={empty}
        />
      )}
    </QueryContent>
  );
}
