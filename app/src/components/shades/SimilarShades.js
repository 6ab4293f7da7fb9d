import { useMemo } from 'react';
import { useOpenShade } from '../../hooks/useOpenShade';
import { joinDetails } from '../../utils/format';
import { describeCloseness } from '../../utils/nearestShades';
import { findSimilarShades } from '../../utils/relatedShades';
import Card from '../Card';
import ItemThumbnail from '../ItemThumbnail';
import ListRow from '../ListRow';
import Section from '../Section';
import ShadeStrip from '../ShadeStrip';

/** The nearest of `shades`. A shade without a formula lists them in full, as its substitutes. */
export default function SimilarShades({ shades, shade }) {
  const openShade = useOpenShade();
  const matches = useMemo(() => findSimilarShades(shades, shade), [shades, shade]);
  if (matches.length === 0) return null;

  if (shade.hasFormula) {
    return (
      <Section title="Similar shades">
        <ShadeStrip shades={matches.map((match) => match.shade)} onShadePress={openShade} />
      </Section>
    );
  }
  return (
    <Section title="Nearest shades with a formula">
      <Card hasDividers>
        {matches.map(({ shade: substitute, difference }) => (
          <ListRow
            key={substitute.id}
            label={`${substitute.name}, ${substitute.code}, ${describeCloseness(difference)}`}
            leading={<ItemThumbnail shadeHex={substitute.hex} />}
            title={substitute.name}
            subtitle={joinDetails(substitute.code, describeCloseness(difference))}
            onPress={() => openShade(substitute)}
          />
        ))}
      </Card>
    </Section>
  );
}
