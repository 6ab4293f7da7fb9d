import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import Banner from '../Banner';
import TextButton from '../TextButton';

/** A notice pinned above a list, with an optional `action` button. The offline banner replaces it. */
export default function CartBanner({
  tone = 'danger',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
}) {
  if (useIsOffline()) return null;
  return (
    <Banner tone={tone} icon={icon} title={title} message={message} style={styles.banner}>
      {action && <TextButton color={tone} {...action} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
});
