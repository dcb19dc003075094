import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { RejectionState } from '../../../components/QueryView';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { METRICS } from '../../sessions/metrics';
import { CATEGORIES } from '../categories';
import { CategoryTile } from '../components/CategoryTile';
import { DrillVideoSection } from '../components/DrillVideoSection';
import { useDrillsQuery, useUpdateDrill } from '../queries';

export function DrillDetailScreen({ navigation, route }) {
  const { isCoach } = useMembership();
  const query = useDrillsQuery();
  const drill = query.data?.find(({ id }) => id === route.params.drillId);
  const isEditable = isCoach && Boolean(drill?.teamId);
  const logDrill = () => navigation.popTo('Tabs', { screen: 'Log', params: { drill } });

  return (
    <QueryScreen
      query={query}
      skeletonShapes={['card']}
      header={
        <BackHeader title={drill?.name ?? 'Drill'}>
          {isEditable && (
            <IconButton
              icon="pencil-outline"
              label="Edit drill"
              onPress={() => navigation.navigate('DrillForm', { drill })}
            />
          )}
        </BackHeader>
      }
      footer={drill && !drill.archived && <Button title="Log this drill" onPress={logDrill} />}
    >
      {() =>
        drill ? (
          <DrillDetails drill={drill} isEditable={isEditable} />
        ) : (
          <RejectionState error={{ code: 'drill_not_found' }} />
        )
      }
    </QueryScreen>
  );
}

function DrillDetails({ drill, isEditable }) {
  const updateDrill = useUpdateDrill();
  const teamDrillLabel = drill.shared ? 'Team drill' : 'Team drill, for coaches only';

  return (
    <>
      <Card>
        <ListRow
          leading={<CategoryTile category={drill.category} size={52} />}
          title={CATEGORIES[drill.category].label}
          subtitle={drill.teamId ? teamDrillLabel : 'Built-in drill'}
          trailing={drill.archived && <Badge title="Archived" tone="warning" />}
        />
        {drill.description ? (
          <Text variant="lead" selectable>
            {drill.description}
          </Text>
        ) : null}
      </Card>
      <RowGroup>
        <ListRow
          icon="repeat"
          title={formatCount(drill.defaultReps, 'rep')}
          subtitle="A typical session"
        />
        {drill.metrics.length > 0 && (
          <ListRow
            icon="speedometer"
            title={drill.metrics.map((metric) => METRICS[metric].label).join(', ')}
            subtitle="Worth measuring"
          />
        )}
      </RowGroup>
      <DrillVideoSection drill={drill} isEditable={isEditable} />
      {isEditable && (
        <RowGroup>
          <ListRow
            icon={drill.archived ? 'restore' : 'archive-outline'}
            title={drill.archived ? 'Restore drill' : 'Archive drill'}
            subtitle={
              drill.archived ? 'Puts it back in Log' : 'Hides it from Log. Its sessions stay.'
            }
            trailing={null}
            onPress={() => updateDrill(drill.id, { archived: !drill.archived })}
          />
        </RowGroup>
      )}
    </>
  );
}
