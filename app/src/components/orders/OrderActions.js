import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useReorder } from '../../hooks/useReorder';
import { getErrorMessage } from '../../utils/errors';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CancelOrderDialog from './CancelOrderDialog';
import SkippedLinesSheet from './SkippedLinesSheet';

export default function OrderActions({ order }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { formatCount } = useFormatters();
  const reorder = useReorder();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const skippedLines = reorder.data?.skippedLines ?? [];

  function openCart() {
    reorder.reset();
    navigation.navigate('Cart');
  }

  function showReorderToast(skippedCount) {
    const lineCount = order.lines.length;
    const addedCount = lineCount - skippedCount;
    showToast(`${addedCount} of ${formatCount(lineCount, 'item')} added to your cart`, {
      tone: skippedCount > 0 ? 'info' : 'success',
      action: { title: 'View cart', onPress: openCart },
    });
  }

  async function handleReorder() {
    try {
      const result = await reorder.mutateAsync(order.id);
      if (!navigation.isFocused()) showReorderToast(result.skippedLines.length);
      else if (result.skippedLines.length === 0) openCart();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <>
      <ButtonRow>
        {order.status === 'Submitted' && (
          <Button
            title="Cancel"
            variant="dangerSoft"
            isDisabled={isOffline}
            onPress={() => setIsCancelOpen(true)}
          />
        )}
        <Button
          title="Order again"
          icon="repeat"
          variant="secondary"
          isDisabled={isOffline}
          isLoading={reorder.isPending}
          onPress={handleReorder}
        />
      </ButtonRow>
      {isCancelOpen && <CancelOrderDialog order={order} onClose={() => setIsCancelOpen(false)} />}
      {skippedLines.length > 0 && (
        <SkippedLinesSheet
          skippedLines={skippedLines}
          hasAddedLines={skippedLines.length < order.lines.length}
          onViewCart={openCart}
          onClose={reorder.reset}
        />
      )}
    </>
  );
}
