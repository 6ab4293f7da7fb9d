import Chip from './Chip';
import HorizontalScroll from './HorizontalScroll';

/** A scrolling row of chips. Each option is `{ value, title, label?, dotHex? }`. */
export default function ChipGroup({ label, options, value, onChange, style }) {
  return (
    <HorizontalScroll role="radiogroup" aria-label={label} style={style}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </HorizontalScroll>
  );
}
