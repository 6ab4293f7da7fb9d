import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import ShadeBrowser from '../components/shades/ShadeBrowser';
import StackHeader from '../components/StackHeader';
import { useFormatters } from '../hooks/useFormatters';
import { useOpenShade } from '../hooks/useOpenShade';
import { useDeckShades, useFanDeck } from '../hooks/useShadeCatalogue';

export default function ShadeGridScreen({ navigation, route }) {
  const { fanDeckId } = route.params;
  const fanDeck = useFanDeck(fanDeckId);
  const shadesQuery = useDeckShades(fanDeckId);
  const openShade = useOpenShade();
  const { formatCount } = useFormatters();
  const shadeCount = shadesQuery.data?.length;

  return (
    <Screen
      header={
        <StackHeader
          title={fanDeck?.name ?? 'Fan deck'}
          caption={shadeCount > 0 && formatCount(shadeCount, 'shade')}
        />
      }
    >
      <ShadeBrowser
        query={shadesQuery}
        onShadePress={openShade}
        empty={
          <EmptyState
            icon="color-palette-outline"
            title={fanDeck ? 'No shades yet' : 'Fan deck not found'}
            message={
              fanDeck
                ? 'Shades appear here as soon as your sales office adds them.'
                : 'It may have been withdrawn.'
            }
            actionTitle="See all fan decks"
            onAction={() => navigation.popTo('Tabs', { screen: 'Formulate' })}
          />
        }
      />
    </Screen>
  );
}
