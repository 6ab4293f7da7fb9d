import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme';
import Chip from './Chip';
import HorizontalScroll from './HorizontalScroll';

/** A scrolling row of chips. Each option is `{ value, title, label?, dotHex? }`. */
export default function ChipGroup({ label, options, value, onChange, style }) {
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow + spacing.xxxl, animated: false });
  }

  return (
    <HorizontalScroll ref={scrollRef} role="radiogroup" aria-label={label} style={style}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={(event) => optionValue === value && revealChip(event)}
          {...chipProps}
        />
      ))}
    </HorizontalScroll>
  );
}
