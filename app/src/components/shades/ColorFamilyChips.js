import { useMemo } from 'react';
import { useShadeIndex } from '../../hooks/useShadeIndex';
import { colorFamilyIndex, listColorFamilies } from '../../utils/colorFamilies';
import ChipGroup from '../ChipGroup';

const ALL_OPTION = { value: null, title: 'All', label: 'All colours' };

/** "All" (a null `value`), then each colour family that `shades` contains. */
export default function ColorFamilyChips({ shades, value, onChange }) {
  const isIndexed = useShadeIndex(colorFamilyIndex, shades);
  const options = useMemo(
    () => [ALL_OPTION, ...(isIndexed ? listColorFamilies(shades) : [])],
    [isIndexed, shades],
  );
  return <ChipGroup label="Colour family" options={options} value={value} onChange={onChange} />;
}
