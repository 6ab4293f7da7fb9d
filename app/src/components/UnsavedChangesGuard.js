import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the screen is left, by any route, while it has unsaved changes. */
export default function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
