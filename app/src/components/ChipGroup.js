import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme';
import Chip from './Chip';
import HorizontalScroll from './HorizontalScroll';

/** A scrolling row of chips. Each option is `{ value, title, label?, dotHex? }`. */
export default function ChipGroup({ label, options, value, onChange }) {
  const scrollRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();

  function scrollToChip({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width - windowWidth;
    if (overflow > 0) scrollRef.current?.scrollTo({ x: overflow + spacing.xxxl, animated: false });
  }

  return (
    <HorizontalScroll ref={scrollRef} role="radiogroup" label={label}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={(event) => optionValue === value && scrollToChip(event)}
          {...chipProps}
        />
      ))}
    </HorizontalScroll>
  );
}
