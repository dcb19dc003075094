import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { useNudgePlayer } from '../queries';

export function NudgeButton({
  player: { playerId, playerName, isNudgedToday },
  variant = 'secondary',
}) {
  const nudgePlayer = useNudgePlayer();

  if (isNudgedToday) return <Badge title="Nudged" icon="check" tone="success" />;
  return (
    <Button
      title="Nudge"
      label={`Nudge ${playerName}`}
      variant={variant}
      isCompact
      onPress={() => nudgePlayer(playerId)}
    />
  );
}
