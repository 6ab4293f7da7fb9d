import { Linking, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePushPermission, useRequestPushPermission } from '../../hooks/usePushPermission';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const STATES = {
  granted: {
    icon: 'checkmark-circle',
    tone: 'success',
    title: 'Notifications are on',
    message: 'Choose which ones you get below.',
  },
  undetermined: {
    icon: 'notifications',
    tone: 'primary',
    title: "Notifications aren't on yet",
    message: 'Hear when an order moves or an offer starts. Your phone will ask you to allow it.',
  },
  denied: {
    icon: 'notifications-off',
    tone: 'accent',
    title: 'Notifications are off',
    message:
      'To turn them on, open Settings, tap Notifications and allow them for Tintwell. My Orders and Updates work without them.',
  },
  registrationFailed: {
    icon: 'alert-circle',
    tone: 'danger',
    title: "Couldn't set up notifications",
    message: 'This phone may miss them for now. Check your connection and try again.',
  },
};

/** Whether this phone receives notifications, with the step that enables them. */
export default function PushPermissionCard() {
  const permission = usePushPermission();
  const permissionRequest = useRequestPushPermission();
  const registration = usePushRegistration();
  const isOffline = useIsOffline();
  if (!permission) return null;

  const state =
    permission === 'granted' && registration.isError ? 'registrationFailed' : permission;
  const { icon, tone, title, message } = STATES[state];
  const buttonProps = {
    undetermined: {
      title: 'Turn on notifications',
      isLoading: permissionRequest.isPending,
      onPress: permissionRequest.mutate,
    },
    denied: { title: 'Open Settings', onPress: () => Linking.openSettings() },
    registrationFailed: { title: 'Try again', isDisabled: isOffline, onPress: registration.retry },
  }[state];

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={message}
        style={styles.row}
      />
      {buttonProps && <Button {...buttonProps} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.lg },
  button: { margin: spacing.lg, marginTop: 0 },
});
