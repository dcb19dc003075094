import { useDispatch } from 'react-redux';

import { useDialog } from '../../components/Dialog';
import { enqueueSessionDeletion } from '../../sync/queueActions';
import { formatCount } from '../../utils/format';
import { showSaveToast } from './showSaveToast';

export function useConfirmedSessionDeletion() {
  const dispatch = useDispatch();
  const showDialog = useDialog();

  return (session, onDeleted) =>
    showDialog({
      title: 'Delete this session?',
      message: `${formatCount(session.reps, 'rep')} of ${session.drillName} will be gone, with any photos, videos and high-fives. Streaks, bests and goals are counted again.`,
      confirmTitle: 'Delete',
      onConfirm: async () => {
        onDeleted?.();
        showSaveToast(await dispatch(enqueueSessionDeletion(session.id)), 'Session deleted.');
      },
    });
}
