import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import AccountBar from '../AccountBar';
import SegmentedControl from '../SegmentedControl';
import TabHeader from '../TabHeader';

const MODE_OPTIONS = [
  { value: 'paint', title: 'Paint' },
  { value: 'compare', title: 'Compare' },
  { value: 'saved', title: 'Saved' },
];

/** A narrow screen omits the title, which would need a line of its own above the room. */
export default function VisualizeHeader({ mode, onModeChange }) {
  const { isNarrow } = useWindowSize();
  const modeControl = (
    <SegmentedControl
      label="View"
      options={MODE_OPTIONS}
      value={mode}
      onChange={onModeChange}
      style={isNarrow && styles.fullWidth}
    />
  );

  if (!isNarrow) return <TabHeader title="Visualize">{modeControl}</TabHeader>;
  return (
    <>
      <AccountBar />
      {modeControl}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
