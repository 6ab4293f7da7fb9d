import Svg, { Circle, Rect } from 'react-native-svg';
import { colors, logoColors } from '../constants/theme';

const FIRST_BLADE_ANGLE = -60;
const BLADE_ANGLE_STEP = 20;

/** The fan deck mark. `outlineColor` separates the blades, so it matches the surface behind them. */
export default function Logo({ width, outlineColor = colors.surface }) {
  return (
    <Svg width={width} height={width * 0.65} viewBox="0 0 200 130" aria-hidden>
      {logoColors.map((color, index) => (
        <Rect
          key={color}
          x={86}
          y={8}
          width={28}
          height={112}
          rx={7}
          fill={color}
          stroke={outlineColor}
          strokeWidth={1.5}
          transform={`rotate(${FIRST_BLADE_ANGLE + index * BLADE_ANGLE_STEP} 100 106)`}
        />
      ))}
      <Circle cx={100} cy={106} r={4} fill={outlineColor} />
    </Svg>
  );
}
