import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useToday } from '../../../utils/clock';
import { formatRelativeDay, formatShortDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { findRestEndDate } from '../armStatus';

export function RestGuideDisclaimer() {
  return (
    <Text variant="caption" color="textMuted">
      Rest days follow Pitch Smart, from MLB and USA Baseball. That table is written for games.
      Cagework applies it to all logged pitching, and knows only what was logged. An arm that hurts
      needs rest, whatever the numbers say.
    </Text>
  );
}

export function describeLastOuting({ lastOuting }) {
  return lastOuting
    ? `Last outing: ${formatCount(lastOuting.pitchCount, 'pitch')}, ${formatShortDate(lastOuting.date)}`
    : 'No pitching logged in five weeks';
}

export function RestGuide({ status }) {
  const today = useToday();
  const { pitchingRest } = status;
  const restEndDate = findRestEndDate(status, today);

  return (
    <Section title="Rest guide">
      {pitchingRest ? (
        <RowGroup>
          <ListRow
            leading={<IconTile name="bullseye" color="pitching" />}
            title={
              restEndDate
                ? `Next pitching day: ${formatRelativeDay(restEndDate, today)}`
                : 'No rest days due'
            }
            subtitle={describeLastOuting(status)}
          />
          <RestTable pitchingRest={pitchingRest} />
        </RowGroup>
      ) : (
        <MissingAgeNotice playerId={status.playerId} />
      )}
      <RestGuideDisclaimer />
    </Section>
  );
}

function RestTable({ pitchingRest: { age, dailyMaximum, restThresholds } }) {
  return (
    <Column gap={6} style={styles.table}>
      <Text variant="chip">
        Age {age}: at most {dailyMaximum} pitches a day
      </Text>
      {restThresholds.map((threshold, index) => (
        <Row key={threshold} accessible>
          <Text color="textMuted" fill>
            {index + 1 < restThresholds.length
              ? `${threshold}–${restThresholds[index + 1] - 1}`
              : `${threshold}+`}{' '}
            pitches
          </Text>
          <Text>{formatCount(index + 1, 'rest day')}</Text>
        </Row>
      ))}
    </Column>
  );
}

function MissingAgeNotice({ playerId }) {
  const navigation = useNavigation();
  const canEdit = useMembership().canActFor(playerId);

  return (
    <Notice
      icon="cake-variant-outline"
      title="Rest days depend on age"
      message={
        canEdit
          ? 'Add a birth month and year to see them.'
          : 'Ask a coach to add a birth month and year.'
      }
    >
      {canEdit && (
        <TextButton
          title="Add it"
          onPress={() => navigation.navigate('EditMember', { memberId: playerId })}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ table: { paddingVertical: 14 } });
