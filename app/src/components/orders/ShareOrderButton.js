import { useAccount } from '../../hooks/useAccount';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormatters } from '../../hooks/useFormatters';
import { createOrderSummary } from '../../utils/documents/orderSummary';
import IconButton from '../IconButton';

export default function ShareOrderButton({ order }) {
  const { data: account } = useAccount();
  const { formatCurrency } = useFormatters();
  const { shareDocument, isSharing } = useDocuments();
  return (
    <IconButton
      icon="share-outline"
      label="Share as PDF"
      isDisabled={isSharing}
      onPress={() => shareDocument(createOrderSummary({ order, account, formatCurrency }))}
    />
  );
}
