import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme/tokens';
import {
  formatDateRange,
  formatShortDate,
  shiftIsoDate,
  WEEKDAY_NAMES,
} from '../../../utils/dates';
import { abbreviateName } from '../../../utils/format';
import { usePlanCompletionQuery } from '../queries';
import {
  CompletionCells,
  CompletionLegend,
  describeCompletion,
  WeekdayLabels,
} from './completionCells';

export function CompletionGrid({ plan }) {
  const [date, setDate] = useState(undefined);
  const [openRow, setOpenRow] = useState(null);
  const query = usePlanCompletionQuery(plan.id, date);

  return (
    <QueryView query={query} skeletonShapes={['chart']}>
      {({ rows, weekStart, today }) => (
        <Card gap={8}>
          <Row>
            <IconButton
              icon="chevron-left"
              label="Previous week"
              disabled={weekStart <= plan.startDate}
              onPress={() => setDate(shiftIsoDate(weekStart, -7))}
            />
            <Text variant="button" align="center" fill>
              {formatDateRange(weekStart, shiftIsoDate(weekStart, 6))}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next week"
              disabled={shiftIsoDate(weekStart, 7) > plan.endDate}
              onPress={() => setDate(shiftIsoDate(weekStart, 7))}
            />
          </Row>
          <View>
            <Row justify="flex-end">
              <WeekdayLabels weekStart={weekStart} today={today} />
            </Row>
            {rows.map((row) => (
              <Touchable
                key={row.playerId}
                label={`${row.playerName}: ${describeCompletion(row.days, today)}`}
                onPress={() => setOpenRow(row)}
              >
                <Row gap={4} style={styles.row}>
                  <Text variant="chip" numberOfLines={1} maxFontSizeMultiplier={1.4} fill>
                    {abbreviateName(row.playerName)}
                  </Text>
                  <CompletionCells days={row.days} today={today} />
                </Row>
              </Touchable>
            ))}
          </View>
          {rows.length > 0 ? (
            <CompletionLegend />
          ) : (
            <Notice message="Nobody has work from this plan in this week." />
          )}
          {openRow && <PlayerWeekSheet row={openRow} onClose={() => setOpenRow(null)} />}
        </Card>
      )}
    </QueryView>
  );
}

function PlayerWeekSheet({ row, onClose }) {
  return (
    <Sheet title={row.playerName} leading={<PlayerAvatar player={row} />} onClose={onClose}>
      <RowGroup>
        {row.days.map(
          (day, index) =>
            day.items.length > 0 && (
              <ListRow
                key={day.date}
                title={`${WEEKDAY_NAMES[index]}, ${formatShortDate(day.date)}`}
                subtitle={day.items
                  .map((item) => `${item.drillName}: ${item.loggedReps} of ${item.targetReps}`)
                  .join('\n')}
                trailing={
                  day.items.every((item) => item.isComplete) && (
                    <Badge title="Done" icon="check" tone="success" />
                  )
                }
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
