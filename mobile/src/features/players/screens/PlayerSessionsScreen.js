import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SessionRow } from '../components/SessionRow';
import { usePlayerSessionsQuery } from '../queries';

export function PlayerSessionsScreen({ route }) {
  const { playerId, playerName } = route.params;
  const query = usePlayerSessionsQuery(playerId);

  return (
    <Screen header={<BackHeader title="Sessions" subtitle={playerName} />}>
      <QueryList
        query={query}
        gap={8}
        renderItem={({ item }) => (
          <RowGroup>
            <SessionRow session={item} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState title="No sessions yet" message="Each logged drill shows up here." />
        }
      />
    </Screen>
  );
}
