import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { findLine } from '../utils/cartLines';
import { useAddToCart } from './useAddToCart';
import { getEditedCart } from './useCart';
import { useFormatters } from './useFormatters';
import { getShownFormula, invalidateFormulas } from './useFormula';

/** Only a new line takes today's price. An existing one keeps its own until checkout. */
function hasRepricedLine({ shadeId, packPrices, previousLines, lines }) {
  const newLines = lines.filter((line) => !findLine(previousLines, line));
  return packPrices.some(({ packSizeId, unitPrice }) => {
    const line = findLine(newLines, { packSizeId, shadeId });
    return line !== undefined && line.unitPrice !== unitPrice;
  });
}

/** `addPacks([{ packSizeId, quantity }])` adds packs in a shade and confirms it, or rejects. */
export function useAddTintedPacks(shadeId) {
  const services = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatCount } = useFormatters();
  const { mutateAsync, isPending, error } = useAddToCart();

  async function addPacks(packs) {
    const packPrices = getShownFormula(services.queryClient)?.packPrices ?? [];
    const previousLines = getEditedCart(services).items;
    await mutateAsync(packs.map(({ packSizeId, quantity }) => ({ packSizeId, shadeId, quantity })));
    const lines = getEditedCart(services).items;

    const packCount = packs.reduce((sum, { quantity }) => sum + quantity, 0);
    const message = `${formatCount(packCount, 'pack')} added`;
    const action = { title: 'View cart', onPress: () => navigation.navigate('Cart') };
    if (hasRepricedLine({ shadeId, packPrices, previousLines, lines })) {
      invalidateFormulas(services.queryClient);
      showToast(`Prices updated. ${message} at the new price.`, { tone: 'info', action });
    } else {
      showToast(message, { action });
    }
  }

  return { addPacks, isAdding: isPending, error };
}
