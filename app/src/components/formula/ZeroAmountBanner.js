import Banner from '../Banner';

/** Names the colorants that round to 0.00 ml in this pack. Renders nothing without any. */
export default function ZeroAmountBanner({ lines }) {
  const codes = lines
    .filter((line) => Number(line.mlPerPack) === 0)
    .map((line) => line.colorantCode);
  if (codes.length === 0) return null;
  return (
    <Banner
      tone="accent"
      icon="eyedrop-outline"
      message={`Too little ${codes.join(' and ')} to measure in this pack. Choose a larger pack for a true match.`}
    />
  );
}
