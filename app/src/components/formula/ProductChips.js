import { joinDetails } from '../../utils/format';
import ChipGroup from '../ChipGroup';

export default function ProductChips({ products, selection }) {
  // The recipe names the base, so a chip needs it only to tell two bases of one range apart.
  const options = products.map(({ id, name, baseName }) => {
    const isAmbiguous = products.some((product) => product.name === name && product.id !== id);
    return { value: id, title: isAmbiguous ? joinDetails(name, baseName) : name };
  });

  return (
    <ChipGroup
      label="Product"
      options={options}
      value={selection.product.id}
      onChange={(productId) => selection.changeSelection({ productId })}
    />
  );
}
