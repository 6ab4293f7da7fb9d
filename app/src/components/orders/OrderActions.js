import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useReorder } from '../../hooks/useReorder';
import { getErrorMessage } from '../../utils/errors';
import Button from '../Button';
import CancelOrderDialog from './CancelOrderDialog';
import SkippedLinesSheet from './SkippedLinesSheet';

export default function OrderActions({ order }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const reorder = useReorder();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  const skippedLines = reorder.data?.skippedLines ?? [];

  function openCart() {
    reorder.reset();
    navigation.navigate('Cart');
  }

  async function handleReorder() {
    try {
      const result = await reorder.mutateAsync(order.id);
      if (result.skippedLines.length === 0) openCart();
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <View style={styles.actions}>
      {order.status === 'Submitted' && (
        <Button
          title="Cancel"
          variant="dangerSoft"
          isDisabled={isOffline}
          onPress={() => setIsCancelOpen(true)}
          style={styles.button}
        />
      )}
      <Button
        title="Order again"
        icon="repeat"
        variant="secondary"
        isDisabled={isOffline}
        isLoading={reorder.isPending}
        onPress={handleReorder}
        style={styles.button}
      />
      {isCancelOpen && <CancelOrderDialog order={order} onClose={() => setIsCancelOpen(false)} />}
      {skippedLines.length > 0 && (
        <SkippedLinesSheet
          skippedLines={skippedLines}
          hasAddedLines={skippedLines.length < order.lines.length}
          onViewCart={openCart}
          onClose={reorder.reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
