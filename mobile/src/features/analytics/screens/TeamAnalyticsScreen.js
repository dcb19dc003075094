import { PlayerAvatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { StatCard } from '../../../components/Stat';
import { countDaysBetween } from '../../../utils/dates';
import { formatCount, formatNumber, pluralizeNoun } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { FlagCard } from '../../armCare/components/FlagCard';
import { useExportSessions } from '../../exports/queries';
import { GoalCard } from '../../goals/components/GoalCard';
import { NudgeButton } from '../../leaderboard/components/NudgeButton';
import { useReportsQuery } from '../../reports/queries';
import { CategoryBalanceCard } from '../components/CategoryBalanceCard';
import { WeeklyRepsCard } from '../components/WeeklyRepsCard';
import { useAttentionCount, useTeamAnalyticsQuery } from '../queries';

export function TeamAnalyticsScreen() {
  const { team } = useMembership();
  const query = useTeamAnalyticsQuery();
  const exportSessions = useExportSessions();

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['row', 'card', 'chart']}
      header={
        <BackHeader title="Team analytics" subtitle={team.name}>
          <IconButton icon="tray-arrow-up" label="Export sessions" onPress={exportSessions} />
        </BackHeader>
      }
    >
      {(analytics) => (
        <>
          <StatCard
            stats={[
              {
                label: 'Trained this week',
                value: formatNumber(analytics.trainedPlayerCount),
                unit: `/ ${analytics.playerCount}`,
              },
              { label: 'Reps', value: formatNumber(analytics.weeklyReps.at(-1).reps) },
              {
                label: pluralizeNoun(analytics.newBestCount, 'New best'),
                value: formatNumber(analytics.newBestCount),
              },
            ]}
          />
          <AttentionSection analytics={analytics} />
          <WeeklyRepsCard weeklyReps={analytics.weeklyReps} />
          <CategoryBalanceCard categoryReps={analytics.categoryReps} />
        </>
      )}
    </QueryScreen>
  );
}

function AttentionSection({
  analytics: { unacknowledgedFlags, inactivePlayers, endingGoals, today },
}) {
  const attentionCount = useAttentionCount();
  const { data: reports = [] } = useReportsQuery();

  return (
    <Section title="Needs your attention">
      {attentionCount === 0 && (
        <Notice tone="success" icon="check-circle-outline" title="Nothing right now" />
      )}
      {reports.length > 0 && (
        <RowGroup>
          <LinkRow
            leading={<IconTile name="flag" color="danger" />}
            title={`${formatCount(reports.length, 'report')} to review`}
            routeName="Reports"
          />
        </RowGroup>
      )}
      {unacknowledgedFlags.map((flag) => (
        <FlagCard key={flag.id} flag={flag} />
      ))}
      {inactivePlayers.length > 0 && (
        <RowGroup>
          {inactivePlayers.map((player) => (
            <ListRow
              key={player.playerId}
              leading={<PlayerAvatar player={player} />}
              title={player.playerName}
              subtitle={
                player.lastLogDate
                  ? `No sessions in ${formatCount(countDaysBetween(player.lastLogDate, today), 'day')}`
                  : 'No sessions yet'
              }
              trailing={<NudgeButton player={player} />}
            />
          ))}
        </RowGroup>
      )}
      {endingGoals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
    </Section>
  );
}
