import { useSelector } from 'react-redux';
import { selectSignOutReason } from '../../store/sessionSlice';
import Banner from '../Banner';
import ErrorBanner from '../ErrorBanner';

const NOTICES = {
  expired: {
    tone: 'accent',
    icon: 'time-outline',
    title: 'Your session has ended',
    message: 'Sign in again to carry on. Your cart is saved.',
  },
  notActivated: {
    tone: 'danger',
    icon: 'lock-closed-outline',
    title: 'Account not activated',
    message: 'Ask your sales office to activate it.',
  },
  deletionRequested: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Deletion requested',
    message: 'The office will delete your account. You are signed out on every phone.',
  },
};

/** Why the last sign-in failed or, before any attempt, why the last session ended. */
export default function SignInNotice({ error }) {
  const signOutReason = useSelector(selectSignOutReason);
  if (error?.code === 'not_activated') return <Banner {...NOTICES.notActivated} />;
  if (error) return <ErrorBanner error={error} />;
  return signOutReason && <Banner {...NOTICES[signOutReason]} />;
}
