import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { BackHeader } from '../../../components/Header';
import { LinkRow } from '../../../components/LinkRow';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { RejectionState } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { formatDateRange, WEEKDAY_NAMES } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { CompletionGrid } from '../components/CompletionGrid';
import { useDeletePlan, usePlansQuery } from '../queries';

export function PlanDetailScreen({ navigation, route }) {
  const { isCoach } = useMembership();
  const query = usePlansQuery();
  const plan = query.data?.find(({ id }) => id === route.params.planId);
  const isEditable = isCoach && plan && plan.status !== 'finished';

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['chart', 'row']}
      header={
        <BackHeader
          title={plan?.name ?? 'Plan'}
          subtitle={plan && formatDateRange(plan.startDate, plan.endDate)}
        >
          {isEditable && (
            <IconButton
              icon="pencil-outline"
              label="Edit plan"
              onPress={() => navigation.navigate('PlanForm', { plan })}
            />
          )}
        </BackHeader>
      }
    >
      {() =>
        plan ? (
          <>
            <CompletionGrid key={plan.id} plan={plan} />
            <Section title="Drills">
              <RowGroup>
                {plan.items.map((item) => (
                  <ListRow
                    key={item.id}
                    leading={<CategoryTile category={item.category} />}
                    title={item.drillName}
                    subtitle={joinDetails(
                      formatCount(item.targetReps, 'rep'),
                      describeWeekdays(item.weekdays),
                    )}
                  />
                ))}
              </RowGroup>
            </Section>
            {isCoach && <PlanActions plan={plan} />}
          </>
        ) : (
          <RejectionState error={{ code: 'plan_not_found' }} />
        )
      }
    </QueryScreen>
  );
}

function PlanActions({ plan }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const deletePlan = useDeletePlan(plan.id);

  function confirmDeletion() {
    showDialog({
      title: `Delete ${plan.name}?`,
      message:
        'Its assigned work and its grid, past weeks included, will be gone. The sessions stay.',
      confirmTitle: 'Delete',
      onConfirm: () => deletePlan().then(() => navigation.goBack()),
    });
  }

  return (
    <RowGroup>
      <LinkRow
        icon="content-copy"
        title="Copy to a new plan"
        routeName="PlanForm"
        params={{ plan, isCopy: true }}
      />
      <ListRow
        icon="trash-can-outline"
        title="Delete plan"
        isDestructive
        trailing={null}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}

function describeWeekdays(weekdays) {
  return weekdays.length === WEEKDAY_NAMES.length
    ? 'Every day'
    : weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1].slice(0, 3)).join(', ');
}
