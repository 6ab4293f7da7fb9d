import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  useDismissPushPrompt,
  useIsPushPromptVisible,
  useRequestPushPermission,
} from '../../hooks/usePushPermission';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import TextButton from '../TextButton';

/** Explains notifications before the system asks. Renders nothing once answered or dismissed. */
export default function PushPrompt() {
  const isVisible = useIsPushPromptVisible();
  const permissionRequest = useRequestPushPermission();
  const dismissPrompt = useDismissPushPrompt();
  if (!isVisible) return null;

  return (
    <Card hasDividers>
      <ListRow
        leading={<IconTile icon="notifications" />}
        title="Know when your order moves"
        subtitle="Get a notification at each step, and when there's a new offer."
      />
      <View style={styles.actions}>
        <TextButton title="Not now" color="textMuted" onPress={dismissPrompt} />
        <TextButton
          title="Turn on notifications"
          isDisabled={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
