import { STATUS_STYLES } from '../constants/statuses';
import Tag from './Tag';

export default function StatusChip({ status }) {
  return <Tag title={status} tone="neutral" {...STATUS_STYLES[status]} />;
}
