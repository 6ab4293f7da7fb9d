import { useToast } from '../../context/ToastContext';
import { useUpdateAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errors';
import IconTile from '../IconTile';
import SwitchRow from '../SwitchRow';

/** Edits the account's `field`. It shows the new value at once, and reverts if the save fails. */
export default function NotificationSwitch({ account, field, icon, title, subtitle }) {
  const accountUpdate = useUpdateAccount();
  const isOffline = useIsOffline();
  const showToast = useToast();

  function handleChange(isOn) {
    accountUpdate.mutate(
      { [field]: isOn },
      { onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }) },
    );
  }

  return (
    <SwitchRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      isOn={accountUpdate.isPending ? accountUpdate.variables[field] : account[field]}
      isDisabled={isOffline}
      onChange={handleChange}
    />
  );
}
