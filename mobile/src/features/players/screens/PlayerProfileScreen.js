import { useNavigation } from '@react-navigation/native';

import { PlayerAvatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { LinkRow } from '../../../components/LinkRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { StatCard } from '../../../components/Stat';
import { formatCount, formatNumber } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { CategoryBalanceCard } from '../../analytics/components/CategoryBalanceCard';
import { WeeklyRepsCard } from '../../analytics/components/WeeklyRepsCard';
import { ArmCareRow } from '../../armCare/components/ArmCareRow';
import { describePlayer } from '../../roster/members';
import { MilestoneSection, PersonalBestSection } from '../components/achievementSections';
import { ActivityCalendar } from '../components/ActivityCalendar';
import { SessionRow } from '../components/SessionRow';
import { usePlayerSessionsQuery, usePlayerStatsQuery } from '../queries';

const RECENT_SESSION_COUNT = 4;

export function PlayerProfileScreen({ route }) {
  const { playerId } = route.params;
  const { canViewPrivateData } = useMembership();
  const query = usePlayerStatsQuery(playerId);
  const player = query.error?.isRejection ? undefined : query.data;
  const header = (
    <BackHeader title={player?.playerName ?? 'Player'} subtitle={player && describePlayer(player)}>
      {player && <PlayerAvatar player={player} size={54} ringColor="accent" />}
    </BackHeader>
  );

  return (
    <QueryScreen query={query} header={header} skeletonShapes={['row', 'row', 'chart', 'chart']}>
      {(stats) => (
        <>
          <StatCard
            stats={[
              { label: 'Day streak', value: formatNumber(stats.currentStreak) },
              { label: 'Best streak', value: formatNumber(stats.bestStreak) },
              { label: 'Total reps', value: formatNumber(stats.totalReps) },
            ]}
          />
          {canViewPrivateData(playerId) && (
            <RowGroup>
              <ArmCareRow playerId={playerId} />
            </RowGroup>
          )}
          {stats.sessionCount > 0 ? (
            <ProgressSections stats={stats} />
          ) : (
            <NoProgress playerId={playerId} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function ProgressSections({ stats }) {
  return (
    <>
      <PersonalBestSection stats={stats} />
      <WeeklyRepsCard weeklyReps={stats.weeklyReps} />
      <CategoryBalanceCard categoryReps={stats.categoryReps} />
      <ActivityCalendar stats={stats} />
      <MilestoneSection stats={stats} />
      <RecentSessions stats={stats} />
    </>
  );
}

function NoProgress({ playerId }) {
  const navigation = useNavigation();
  const canLog = useMembership().canActFor(playerId);

  return (
    <EmptyState
      icon="chart-line"
      title="No sessions yet"
      message="Bests, charts and milestones start with the first session."
      action={
        canLog && {
          title: 'Log a session',
          onPress: () => navigation.popTo('Tabs', { screen: 'Log' }),
        }
      }
    />
  );
}

function RecentSessions({ stats: { playerId, playerName, sessionCount } }) {
  const { data: sessions = [] } = usePlayerSessionsQuery(playerId);

  return (
    <Section title="Sessions">
      <RowGroup>
        {sessions.slice(0, RECENT_SESSION_COUNT).map((session) => (
          <SessionRow key={session.id} session={session} />
        ))}
        <LinkRow
          icon="history"
          title="Full history"
          subtitle={formatCount(sessionCount, 'session')}
          routeName="PlayerSessions"
          params={{ playerId, playerName }}
        />
      </RowGroup>
    </Section>
  );
}
