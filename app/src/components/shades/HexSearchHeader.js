import Card from '../Card';
import ListRow from '../ListRow';
import Swatch from '../Swatch';

/** The typed colour, shown above its nearest shades for comparison. */
export default function HexSearchHeader({ hex }) {
  return (
    <Card>
      <ListRow
        leading={<Swatch hex={hex} size={44} />}
        title={`Nearest to ${hex}`}
        subtitle="Check against the printed deck."
      />
    </Card>
  );
}
