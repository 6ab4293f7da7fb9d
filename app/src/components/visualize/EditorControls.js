import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useWindowSize } from '../../hooks/useWindowSize';
import { describeRemovedZones } from '../../utils/schemes';
import Banner from '../Banner';
import ScrollContent from '../ScrollContent';
import ShadePalette from './ShadePalette';
import ZoneChips from './ZoneChips';
import ZoneDetails from './ZoneDetails';
import ZonePrompt from './ZonePrompt';

/** The zone chips and the palette. They scroll when large text or a banner leaves too little space. */
export default function EditorControls({ editor }) {
  const { isShort } = useWindowSize();
  const { mode, scheme, zone, comparison } = editor;
  const isPainting = mode === 'paint';
  const shade = scheme.shadesByZone[zone];

  return (
    <ScrollContent
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentStyle={isShort && styles.compactContent}
    >
      {isPainting && scheme.removedZones.length > 0 && (
        <Banner
          tone="accent"
          icon="alert-circle-outline"
          message={describeRemovedZones(scheme.removedZones)}
        />
      )}
      <ZoneChips scheme={scheme} value={zone} onChange={editor.selectZone} />
      <ShadePalette
        title={isPainting ? undefined : `Shade on the ${comparison.activeSide}`}
        onBrowse={editor.startBrowsing}
      />
      {isPainting && shade && <ZoneDetails zone={zone} shade={shade} onClear={editor.clearZone} />}
      {isPainting && !shade && <ZonePrompt zone={zone} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  compactContent: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
});
