import Banner from '../components/Banner';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import QueryContent from '../components/QueryContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import RelatedShades from '../components/shades/RelatedShades';
import ShadeActions from '../components/shades/ShadeActions';
import ShadeHero from '../components/shades/ShadeHero';
import ShadeProducts from '../components/shades/ShadeProducts';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import { useRecordRecentShade } from '../hooks/useRecentShades';
import { useShade } from '../hooks/useShade';
import { useFanDeck, useShadeLookup } from '../hooks/useShadeCatalogue';
import { useShareScheme } from '../hooks/useShareScheme';
import { getZoneShadeIds } from '../utils/schemes';

export default function ShadeDetailScreen({ navigation, route }) {
  const { shadeId } = route.params;
  const shadeQuery = useShade(shadeId, { refetchOnMount: 'always' });
  const cachedShade = useShadeLookup().get(shadeId);
  const shade = shadeQuery.data ?? cachedShade;
  const fanDeck = useFanDeck(shade?.fanDeckId);
  const shareScheme = useShareScheme();
  useRecordRecentShade(shade?.id);

  function openVisualize(shadesByZone) {
    navigation.popTo('Tabs', { screen: 'Visualize', params: getZoneShadeIds(shadesByZone) });
  }

  if (shadeQuery.error?.code === 'not_found') {
    return (
      <Screen header={<StackHeader title="Shade" />}>
        <ScrollContent>
          <EmptyState
            icon="color-palette-outline"
            title="Shade not found"
            message="It may have been withdrawn."
            actionTitle="Find another shade"
            onAction={() => navigation.popTo('Tabs', { screen: 'Formulate' })}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const header = (
    <StackHeader title={shade?.fanDeckName ?? fanDeck?.name ?? 'Shade'}>
      {shade && (
        <IconButton
          icon="share-outline"
          label="Share this shade"
          onPress={() => shareScheme({ name: shade.name, shadesByZone: { walls: shade } })}
        />
      )}
    </StackHeader>
  );
  const footer = shade && (
    <ShadeActions
      hasFormula={shade.hasFormula}
      onVisualize={() => openVisualize({ walls: shade })}
      onGenerateFormula={() => navigation.navigate('Formula', { shadeId })}
    />
  );
  const skeleton = (
    <>
      <ShadeHero />
      <SkeletonCards count={2} thumbnailSize={48} />
    </>
  );

  return (
    <Screen header={header} footer={footer} offlineMessage="Connect to generate a formula.">
      <QueryContent query={{ ...shadeQuery, data: shade }} subject="this shade" skeleton={skeleton}>
        {() => (
          <ScrollContent refetch={shadeQuery.refetch}>
            <ShadeHero shade={shade} />
            {shade.hasFormula ? (
              <ShadeProducts
                shadeQuery={shadeQuery}
                onProductPress={({ id }) =>
                  navigation.navigate('Formula', { shadeId, productId: id })
                }
              />
            ) : (
              <Banner
                tone="accent"
                icon="flask-outline"
                title="Formula not available"
                message="It can't be tinted in any product."
              />
            )}
            <RelatedShades shade={shade} onSchemePress={openVisualize} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
