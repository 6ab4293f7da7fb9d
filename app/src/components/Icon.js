import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

/** A decorative Ionicon. The control around it carries the label. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
