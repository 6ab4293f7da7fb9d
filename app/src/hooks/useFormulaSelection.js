import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPreferences, updatePreferences } from '../store/preferencesSlice';
import { resolveSelection } from '../utils/formulaSelection';
import { useProducts } from './useProducts';

/** The chosen product and pack size. It starts from the given ids, or else from the last used. */
export function useFormulaSelection(shade, { productId, packSizeId }) {
  const dispatch = useDispatch();
  const { lastProductName, lastVolumeMl } = useSelector(selectPreferences);
  const [request, setRequest] = useState({
    productId,
    packSizeId,
    productName: lastProductName,
    volumeMl: lastVolumeMl,
  });
  // The stored catalogue resolves `productId` at once, so the formula loads in parallel with `shade`.
  const { data: catalogueProducts = [] } = useProducts();
  const products = shade?.products ?? catalogueProducts.filter(({ id }) => id === productId);
  const selection = resolveSelection(products, request);

  function storeAsLastUsed({ product, packSize }) {
    dispatch(updatePreferences({ lastProductName: product.name, lastVolumeMl: packSize.volumeMl }));
  }

  /** `change` is `{ productId }` or `{ packSizeId }`. Another product keeps the volume if it can. */
  function changeSelection(change) {
    const { product, packSize } = selection;
    const nextRequest = { productId: product.id, volumeMl: packSize.volumeMl, ...change };
    setRequest(nextRequest);
    storeAsLastUsed(resolveSelection(products, nextRequest));
  }

  return { ...selection, changeSelection, storeAsLastUsed: () => storeAsLastUsed(selection) };
}
