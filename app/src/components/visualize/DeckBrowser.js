import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShadeCatalogue } from '../../hooks/useShadeCatalogue';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import ShadeBrowser from '../shades/ShadeBrowser';
import ShadeOption from './ShadeOption';

const SWATCH_HEIGHT = 52;
const MIN_COLUMN_WIDTH = 90;

function renderShade(shade) {
  return (
    <ShadeOption shade={shade} swatchHeight={SWATCH_HEIGHT}>
      <AppText variant="small" color="textMuted" numberOfLines={1}>
        {shade.code}
      </AppText>
      {shade.closeness && (
        <AppText variant="smallStrong" color="primary">
          {shade.closeness}
        </AppText>
      )}
    </ShadeOption>
  );
}

/** The searchable shades of one fan deck, or of all of them without `fanDeckId`. */
function DeckBrowser({ fanDeckId }) {
  const { width, fontScale } = useWindowDimensions();
  const catalogueQuery = useShadeCatalogue();
  const allShades = catalogueQuery.data;
  const shades = useMemo(
    () => (fanDeckId ? allShades?.filter((shade) => shade.fanDeckId === fanDeckId) : allShades),
    [allShades, fanDeckId],
  );
  // A deck that has not loaded must not be reported as empty.
  const isLoaded = catalogueQuery.isComplete || shades?.length > 0;

  return (
    <ShadeBrowser
      query={{ ...catalogueQuery, data: isLoaded ? shades : undefined }}
      renderItem={renderShade}
      columnCount={Math.max(Math.floor(width / fontScale / MIN_COLUMN_WIDTH), 2)}
      empty={
        <EmptyState
          title="No shades here yet"
          message="New shades appear once they are added to the range."
        />
      }
    />
  );
}

export default memo(DeckBrowser);
