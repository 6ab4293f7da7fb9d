import { useNavigation } from '@react-navigation/native';
import { useCartLineCount } from '../hooks/useCart';
import { useFormatters } from '../hooks/useFormatters';
import IconButton from './IconButton';

export default function CartButton() {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const lineCount = useCartLineCount();
  return (
    <IconButton
      icon="cart-outline"
      label={`Cart, ${formatCount(lineCount, 'item')}`}
      badgeCount={lineCount}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
