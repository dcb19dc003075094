import { useDialog } from '../../components/Dialog';
import { useErasePlayer } from './queries';

export function useConfirmedErasure() {
  const showDialog = useDialog();
  const erasePlayer = useErasePlayer();

  return (player, onErased) =>
    showDialog({
      title: `Erase ${player.displayName}’s data?`,
      message:
        'Do this when their family asks. Their name, age, notes, results, photos, videos and feedback are erased, and they leave the team. Only rep counts with no name stay. This can’t be undone.',
      confirmTitle: 'Erase for good',
      onConfirm: () => erasePlayer(player.id).then(onErased),
    });
}
