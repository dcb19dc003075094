import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '../../../components/Button';
import { useValidatedForm } from '../../../components/form/forms';
import { TabHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { sumRepsOnDate, useUnsentSessions } from '../../../sync/useUnsentSessions';
import { useToday } from '../../../utils/clock';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { useDrillFilter } from '../../drills/drillFilter';
import { useEquipmentQuery } from '../../equipment/queries';
import { usePlayerStatsQuery, useRecentDrills } from '../../players/queries';
import { usePlayersQuery } from '../../roster/queries';
import { mapMetrics } from '../../sessions/metrics';
import { LogDrillList } from '../components/LogDrillList';
import { LogPanel } from '../components/LogPanel';
import { createLogFormValues, listPlayerEntries, logSchema } from '../logForm';
import { useLogSessions } from '../useLogSessions';

/** `route.params.drill` preselects a drill. */
export function LogScreen({ navigation, route }) {
  const membership = useMembership();
  const { data: teamPlayers } = usePlayersQuery({ enabled: membership.isCoach });
  const logSessions = useLogSessions();
  const form = useValidatedForm(
    logSchema,
    createLogFormValues(membership.isPlayer ? [membership.id] : []),
  );
  const playerIds = useWatch({ control: form.control, name: 'playerIds' });
  const playerId = playerIds.length === 1 ? playerIds[0] : undefined;
  const recentDrills = useRecentDrills(playerId);
  const { data: equipment } = useEquipmentQuery(playerId);
  const filter = useDrillFilter();
  const [drill, setDrill] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function selectDrill(nextDrill) {
    const lastSession = recentDrills.find(({ drillId }) => drillId === nextDrill.id);
    Keyboard.dismiss();
    setDrill(nextDrill);
    form.reset(
      {
        ...form.getValues(),
        ...mapMetrics(() => ''),
        equipment:
          equipment?.find(({ id, archived }) => id === lastSession?.equipmentId && !archived) ??
          null,
        reps: String(lastSession?.reps ?? nextDrill.defaultReps),
      },
      { keepDefaultValues: true },
    );
  }

  const onDrillRequest = useEffectEvent(() => {
    if (!route.params?.drill) return;
    selectDrill(route.params.drill);
    navigation.setParams({ drill: undefined });
  });
  useEffect(() => navigation.addListener('focus', () => onDrillRequest()), [navigation]);

  async function saveSessions(values) {
    await logSessions(
      drill,
      listPlayerEntries(membership.isPlayer ? [membership] : teamPlayers, values),
    );
    Keyboard.dismiss();
    setDrill(null);
    form.reset();
    filter.setSearchText('');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    navigation.navigate('Feed', { savedAt: Date.now() });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<LogHeader />}>
        <LogDrillList
          listRef={listRef}
          filter={filter}
          playerId={playerId}
          selectedDrillId={drill?.id}
          onSelect={(pressedDrill) =>
            pressedDrill.id === drill?.id ? setDrill(null) : selectDrill(pressedDrill)
          }
          onSearchFocus={() => setDrill(null)}
        />
        {drill && <LogPanel form={form} drill={drill} playerId={playerId} onSave={saveSessions} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

function LogHeader() {
  const navigation = useNavigation();
  const { id, isPlayer } = useMembership();
  const today = useToday();
  const { data: stats } = usePlayerStatsQuery(isPlayer ? id : undefined);
  const storedReps = stats?.activeDays.find(({ date }) => date === today)?.reps ?? 0;
  const todayReps = storedReps + sumRepsOnDate(useUnsentSessions(), today);

  return (
    <TabHeader
      title="Log"
      subtitle={
        isPlayer
          ? `Today · ${formatCount(todayReps, 'rep')} so far`
          : 'For one player or a whole group'
      }
    >
      <IconButton
        icon="book-open-variant"
        label="Drill catalog"
        onPress={() => navigation.navigate('DrillCatalog')}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
