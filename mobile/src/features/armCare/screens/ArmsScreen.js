import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useToday } from '../../../utils/clock';
import { formatRelativeDay } from '../../../utils/dates';
import { findRestEndDate } from '../armStatus';
import { describeLastOuting, RestGuideDisclaimer } from '../components/RestGuide';
import { useTeamArmsQuery } from '../queries';

export function ArmsScreen({ navigation }) {
  const today = useToday();
  const query = useTeamArmsQuery();
  const isResting = (status) => Number(Boolean(findRestEndDate(status, today)));
  const statuses = [...(query.data ?? [])].sort(
    (a, b) => isResting(b) - isResting(a) || b.sevenDayThrowReps - a.sevenDayThrowReps,
  );

  return (
    <Screen header={<BackHeader title="Arms" subtitle="Throwing load and pitching rest" />}>
      <QueryList
        query={query}
        items={statuses}
        gap={8}
        keyExtractor={(status) => status.playerId}
        renderItem={({ item }) => <ArmRow status={item} today={today} />}
        ListFooterComponent={statuses.length > 0 ? RestGuideDisclaimer : null}
        emptyState={
          <EmptyState
            icon="arm-flex-outline"
            title="No players yet"
            message="Each player’s throwing and rest days show up here."
            action={{ title: 'Add players', onPress: () => navigation.navigate('Roster') }}
          />
        }
      />
    </Screen>
  );
}

function ArmRow({ status, today }) {
  const navigation = useNavigation();
  const restEndDate = findRestEndDate(status, today);
  const isOverGuide = status.remainingThrowReps === 0 && status.sevenDayThrowReps > 0;

  return (
    <Card
      gap={8}
      onPress={() => navigation.navigate('ArmCare', { playerId: status.playerId })}
      style={styles.card}
    >
      <Row>
        <PlayerAvatar player={status} />
        <Column fill>
          <Text variant="rowTitle">{status.playerName}</Text>
          <Text variant="caption" color="textMuted">
            {describeLastOuting(status)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="numberSmall" color={isOverGuide ? 'danger' : 'text'}>
            {status.sevenDayThrowReps}
          </Text>
          <Text variant="micro" color="textMuted">
            in 7 days
          </Text>
        </Column>
      </Row>
      {restEndDate && (
        <Row>
          <Badge
            title={`Next pitching day: ${formatRelativeDay(restEndDate, today)}`}
            icon="sleep"
            tone="warning"
          />
        </Row>
      )}
      {status.lastOuting && !status.pitchingRest && (
        <Row>
          <Badge title="Add a birth month for rest days" />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 } });
