import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { BackHeader } from '../../../components/Header';
import { Column, Row } from '../../../components/Layout';
import { QueryList } from '../../../components/QueryList';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { usePlansQuery } from '../queries';

const STATUS_BADGES = {
  active: { title: 'Active', tone: 'success' },
  upcoming: { title: 'Upcoming', tone: 'accent' },
  finished: { title: 'Finished' },
};

export function PlanListScreen({ navigation }) {
  const { isCoach } = useMembership();
  const query = usePlansQuery();

  return (
    <Screen header={<BackHeader title="Plans" subtitle="Work between practices" />}>
      <QueryList
        query={query}
        skeletonShapes={['card', 'card']}
        renderItem={({ item }) => (
          <PlanCard
            plan={item}
            onPress={() => navigation.navigate('PlanDetail', { planId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title="No plans yet"
            message={
              isCoach
                ? 'Pick drills and days. Players log each one with a single tap.'
                : 'When a coach assigns work, it shows up here.'
            }
          />
        }
      />
      {isCoach && (
        <ScreenFooter>
          <Button title="New plan" icon="plus" onPress={() => navigation.navigate('PlanForm')} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function PlanCard({ plan, onPress }) {
  const categories = [...new Set(plan.items.map((item) => item.category))];

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column fill>
          <Text variant="cardTitle">{plan.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatDateRange(plan.startDate, plan.endDate),
              plan.playerIds.length === 0
                ? 'Whole team'
                : formatCount(plan.playerIds.length, 'player'),
            )}
          </Text>
        </Column>
        <Badge {...STATUS_BADGES[plan.status]} />
      </Row>
      <Row gap={6} wrap>
        {categories.map((category) => (
          <CategoryTile key={category} category={category} size={32} />
        ))}
        <Text variant="caption" color="textMuted">
          {formatCount(plan.items.length, 'drill')}
        </Text>
      </Row>
    </Card>
  );
}
