import { Keyboard } from 'react-native';
import Button from '../components/Button';
import CartLineList from '../components/cart/CartLineList';
import CartNotice from '../components/cart/CartNotice';
import CartTotals from '../components/cart/CartTotals';
import DeliverySection from '../components/cart/DeliverySection';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import StackHeader from '../components/StackHeader';
import { useCartLineCount } from '../hooks/useCart';
import { useCheckout } from '../hooks/useCheckout';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOffline } from '../hooks/useIsOffline';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';

export default function CartScreen({ navigation }) {
  const { formatCount } = useFormatters();
  const isOffline = useIsOffline();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const checkout = useCheckout();
  const lineCount = useCartLineCount();
  const hasLines = lineCount > 0;

  function openAddressForm() {
    navigation.navigate('AddressForm', { isForCheckout: true });
  }

  function renderAction() {
    // A quantity that is still being typed must not be ordered.
    if (isKeyboardOpen)
      return <Button title="Done" variant="secondary" onPress={Keyboard.dismiss} />;
    if (checkout.needsAddress && !isOffline) {
      return <Button title="Add a delivery address" onPress={openAddressForm} />;
    }
    return (
      <Button
        title="Place order"
        isLoading={checkout.isSubmitting}
        isDisabled={!checkout.canSubmit}
        onPress={checkout.submitOrder}
      />
    );
  }

  const footer = (
    <>
      <CartTotals />
      {renderAction()}
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Cart" caption={hasLines && formatCount(lineCount, 'item')} />}
      footer={hasLines && footer}
      offlineMessage={hasLines ? 'Your cart is saved. Connect to place the order.' : undefined}
    >
      <CartNotice checkout={checkout} />
      <CartLineList
        reviewedLines={checkout.reviewedCart?.items}
        isDisabled={isOffline || checkout.isSubmitting}
        footer={
          <DeliverySection isDisabled={checkout.isSubmitting} onAddAddress={openAddressForm} />
        }
        empty={
          <EmptyState
            title="Your cart is empty"
            message="Add stock from the Shop, or a tinted paint from its formula."
            actionTitle="Browse the Shop"
            onAction={() => navigation.popTo('Tabs', { screen: 'Shop' })}
          />
        }
      />
    </Screen>
  );
}
