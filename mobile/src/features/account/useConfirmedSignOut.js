import { useDispatch, useSelector } from 'react-redux';

import { useDialog } from '../../components/Dialog';
import { countUnsentSessions, selectUserWrites } from '../../sync/syncQueueSlice';
import { formatCount } from '../../utils/format';
import { signOut } from '../auth/authActions';
import { useAccount } from './AccountContext';

/** Returns a sign-out function that asks first if it would strand unsent work or a paired device. */
export function useConfirmedSignOut() {
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const { user } = useAccount();
  const unsentWarning = useUnsentWorkWarning();

  return () => {
    const warnings = [
      unsentWarning,
      user.isPairedDevice && 'You’ll need a new pairing code to sign in again.',
    ].filter(Boolean);
    if (warnings.length === 0) return dispatch(signOut());
    return showDialog({
      title: 'Sign out?',
      message: warnings.join(' '),
      confirmTitle: 'Sign out anyway',
      onConfirm: () => dispatch(signOut()),
    });
  };
}

export function useUnsentWorkWarning() {
  const sessionCount = countUnsentSessions(useSelector(selectUserWrites));

  if (sessionCount === 0) return '';
  return `This phone has ${formatCount(sessionCount, 'unsent session')}, which your team won’t see until you sign in here again.`;
}
