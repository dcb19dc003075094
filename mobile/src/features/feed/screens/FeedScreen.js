import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { applyPendingWrites } from '../../../sync/applyPendingWrites';
import { countUnsentSessions, selectMembershipWrites } from '../../../sync/syncQueueSlice';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { TeamHeader } from '../../account/components/TeamHeader';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { OwnStreakCard } from '../../players/components/StreakStrip';
import { WriteProblemNotice } from '../../sessions/components/syncNotices';
import { SetupChecklist } from '../../team/components/SetupChecklist';
import { CoachShortcuts } from '../components/CoachShortcuts';
import { FeedCard } from '../components/FeedCard';
import { useFeedQuery } from '../queries';
import { useHeldFeedItems } from '../useHeldFeedItems';

const renderItem = ({ item }) => <FeedCard item={item} />;

/** `route.params.savedAt` changes when the user has just saved a session. */
export function FeedScreen({ navigation, route }) {
  const { id, isAdmin, isCoach, isParent, isPlayer } = useMembership();
  const listRef = useRef(null);
  const query = useFeedQuery();
  const writes = useSelector(selectMembershipWrites);
  const items = useMemo(() => applyPendingWrites(query.data ?? [], writes), [query.data, writes]);
  const { visibleItems, heldCount, handleScroll, releaseItems } = useHeldFeedItems(items);
  const unsentCount = countUnsentSessions(writes.filter(({ status }) => status === 'pending'));
  useScrollToTop(listRef);

  function showNewest() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    releaseItems();
  }

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [route.params?.savedAt]);

  return (
    <Screen
      header={
        <TeamHeader title="Feed">
          <NotificationBell />
        </TeamHeader>
      }
    >
      <Column fill>
        <QueryList
          ref={listRef}
          query={query}
          items={visibleItems}
          renderItem={renderItem}
          onScroll={handleScroll}
          skeletonShapes={['card', 'card', 'card']}
          offlineMessage={
            unsentCount > 0
              ? `${formatCount(unsentCount, 'session')} will sync when you reconnect`
              : undefined
          }
          header={
            <>
              <UnlistedWriteProblems writes={writes} items={items} />
              {isAdmin && <SetupChecklist />}
              {isCoach && <CoachShortcuts />}
              {isPlayer && <OwnStreakCard playerId={id} />}
            </>
          }
          emptyState={
            isParent ? (
              <EmptyState
                title="No sessions yet"
                message="When players log their work, it shows up here."
              />
            ) : (
              <EmptyState
                title={'No sessions yet —\nlog the first one.'}
                message={'Pick a drill, set the reps, save.\nYour team sees it here.'}
                action={{ title: 'Log a session', onPress: () => navigation.navigate('Log') }}
              />
            )
          }
        />
        {heldCount > 0 && (
          <View style={styles.newCardsButton}>
            <Button title="New activity" icon="arrow-up" isCompact onPress={showNewest} />
          </View>
        )}
      </Column>
    </Screen>
  );
}

/** A problem normally shows on its session's card. These sessions are on pages not loaded. */
function UnlistedWriteProblems({ writes, items }) {
  const problems = writes.filter(
    (write) => write.status !== 'pending' && !items.some((item) => item.id === write.sessionId),
  );

  return problems.map((write) => <WriteProblemNotice key={write.id} write={write} />);
}

const styles = StyleSheet.create({
  newCardsButton: { position: 'absolute', top: 8, alignSelf: 'center' },
});
