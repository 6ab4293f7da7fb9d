import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { useAddToCart } from './useAddToCart';
import { useFormatters } from './useFormatters';

/** `addPacks([{ packSizeId, quantity }])` adds packs in a shade and confirms it, or rejects. */
export function useAddTintedPacks(shadeId) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatCount } = useFormatters();
  const { mutateAsync, isPending, error } = useAddToCart();

  async function addPacks(lines) {
    await mutateAsync(lines.map(({ packSizeId, quantity }) => ({ packSizeId, shadeId, quantity })));
    const packCount = lines.reduce((sum, { quantity }) => sum + quantity, 0);
    showToast(`${formatCount(packCount, 'pack')} added`, {
      action: { title: 'View cart', onPress: () => navigation.navigate('Cart') },
    });
  }

  return { addPacks, isAdding: isPending, error };
}
