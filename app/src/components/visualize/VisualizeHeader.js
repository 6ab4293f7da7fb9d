import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/theme';
import AccountBar from '../AccountBar';
import SegmentedControl from '../SegmentedControl';
import TabHeader from '../TabHeader';

const MIN_WIDTH_WITH_TITLE = 370;
const MODE_OPTIONS = [
  { value: 'paint', title: 'Paint' },
  { value: 'compare', title: 'Compare' },
  { value: 'saved', title: 'Saved' },
];

/** A narrow screen omits the title, which would need a line of its own above the room. */
export default function VisualizeHeader({ mode, onModeChange }) {
  const { width, fontScale } = useWindowDimensions();
  const hasTitle = width / fontScale >= MIN_WIDTH_WITH_TITLE;
  const modeControl = (
    <SegmentedControl
      label="View"
      options={MODE_OPTIONS}
      value={mode}
      onChange={onModeChange}
      isContentSized={hasTitle}
      style={!hasTitle && styles.fullWidth}
    />
  );

  if (hasTitle) return <TabHeader title="Visualize">{modeControl}</TabHeader>;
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
