import { getErrorMessage } from '../utils/errors';
import Banner from './Banner';

/** Shows why a write failed. Renders nothing without an error. */
export default function ErrorBanner({ error, title, style }) {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={getErrorMessage(error)}
      style={style}
    />
  );
}
