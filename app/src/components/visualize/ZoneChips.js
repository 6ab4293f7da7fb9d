import { UNPAINTED_ZONE_HEXES, ZONE_LABELS, ZONES } from '../../constants/zones';
import { describeZoneShade } from '../../utils/schemes';
import ChipGroup from '../ChipGroup';

export default function ZoneChips({ scheme, value, onChange }) {
  const options = ZONES.map((zone) => ({
    value: zone,
    title: ZONE_LABELS[zone],
    label: `${ZONE_LABELS[zone]}, ${describeZoneShade(scheme, zone)}`,
    dotHex: scheme.shadesByZone[zone]?.hex ?? UNPAINTED_ZONE_HEXES[zone],
  }));
  return <ChipGroup label="Part of the room" options={options} value={value} onChange={onChange} />;
}
