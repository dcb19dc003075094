import { StyleSheet } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { QueryView } from '../../../components/QueryView';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { TeamHeader } from '../../account/components/TeamHeader';
import { ArmCareRow } from '../../armCare/components/ArmCareRow';
import { AssignedWeek } from '../../plans/components/completionCells';
import { StreakStrip } from '../components/StreakStrip';
import { usePlayerStatsQuery } from '../queries';

export function LinkedPlayersScreen() {
  const { linkedPlayerIds } = useMembership();
  const firstPlayerQuery = usePlayerStatsQuery(linkedPlayerIds[0]);

  return (
    <QueryScreen
      query={firstPlayerQuery}
      header={<TeamHeader title="Players" />}
      skeletonShapes={['card', 'card']}
    >
      {() =>
        linkedPlayerIds.map((playerId) => <LinkedPlayerCard key={playerId} playerId={playerId} />)
      }
    </QueryScreen>
  );
}

function LinkedPlayerCard({ playerId }) {
  const query = usePlayerStatsQuery(playerId);

  return (
    <QueryView query={query} skeletonShapes={['card']}>
      {(stats) => (
        <RowGroup>
          <LinkRow
            leading={<PlayerAvatar player={stats} size={52} ringColor="accent" />}
            title={stats.playerName}
            subtitle={`${formatCount(stats.weeklyReps.at(-1).reps, 'rep')} this week`}
            routeName="PlayerProfile"
            params={{ playerId }}
          />
          <Column gap={12} style={styles.week}>
            <StreakStrip stats={stats} />
            <AssignedWeek playerId={playerId} />
          </Column>
          <ArmCareRow playerId={playerId} />
        </RowGroup>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ week: { paddingVertical: 12 } });
