import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOpenShade } from '../../hooks/useOpenShade';
import { useRecentShades } from '../../hooks/useRecentShades';
import { useFanDecks } from '../../hooks/useShadeCatalogue';
import EmptyState from '../EmptyState';
import QueryList from '../QueryList';
import Section from '../Section';
import ShadeStrip from '../ShadeStrip';
import SkeletonCards from '../SkeletonCards';
import FanDeckCard, { MOSAIC_HEIGHT } from './FanDeckCard';

/** Recent shades, then a card for each fan deck. */
export default function FanDeckList({ refetch }) {
  const navigation = useNavigation();
  const fanDecksQuery = useFanDecks();
  const recentShades = useRecentShades();
  const openShade = useOpenShade();
  const renderFanDeck = useCallback(
    (fanDeck) => (
      <FanDeckCard
        fanDeck={fanDeck}
        onPress={() => navigation.navigate('ShadeGrid', { fanDeckId: fanDeck.id })}
      />
    ),
    [navigation],
  );

  return (
    <QueryList
      query={fanDecksQuery}
      subject="the fan decks"
      skeleton={<SkeletonCards pictureHeight={MOSAIC_HEIGHT} />}
      refetch={refetch}
      renderItem={renderFanDeck}
      header={
        recentShades.length > 0 && (
          <Section title="Recent shades">
            <ShadeStrip shades={recentShades} onShadePress={openShade} />
          </Section>
        )
      }
      empty={
        <EmptyState
          icon="color-palette-outline"
          title="No fan decks yet"
          message="Fan decks appear here as soon as your sales office adds them."
          actionTitle="Check again"
          onAction={refetch}
        />
      }
    />
  );
}
