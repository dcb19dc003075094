import { useNavigation } from '@react-navigation/native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { sizes } from '../../../theme/tokens';
import { countDaysBetween, formatRelativeDay } from '../../../utils/dates';
import { formatCount, formatNumber, formatOrdinal, joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { getMedalColor } from '../splitPodium';
import { NudgeButton } from './NudgeButton';

export function LeaderboardRow({ entry, unit, today }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, isCoach } = useMembership();
  const { playerId, playerName, rank, value, isInactive } = entry;
  const isOwn = playerId === id;
  const valueText = <Text variant="numberSmall">{formatNumber(value)}</Text>;
  const caption = isCoach ? describeActivity(entry, today) : isOwn && 'You';

  return (
    <Card gap={8} style={[styles.card, isOwn && styles.own, isInactive && styles.inactive]}>
      <Touchable
        label={[formatOrdinal(rank), playerName, formatCount(value, unit), caption]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('PlayerProfile', { playerId })}
        style={styles.content}
      >
        <Text variant="chip" color="textMuted" align="center" style={styles.rank}>
          {rank}
        </Text>
        <PlayerAvatar player={entry} ringColor={getMedalColor(entry)} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {playerName}
          </Text>
          {caption && (
            <Text variant="caption" color={isInactive ? 'warning' : 'textMuted'}>
              {caption}
            </Text>
          )}
        </Column>
        {!isInactive && valueText}
      </Touchable>
      {isInactive && (
        <Row gap={10}>
          <NudgeButton player={entry} variant="onTint" />
          {valueText}
        </Row>
      )}
    </Card>
  );
}

function describeActivity({ isInactive, lastLogDate }, today) {
  if (!isInactive)
    return `Logged ${formatRelativeDay(lastLogDate < today ? lastLogDate : today, today)}`;
  return joinDetails(
    'Needs a nudge',
    lastLogDate && formatCount(countDaysBetween(lastLogDate, today), 'day'),
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: 16,
  },
  own: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  inactive: { borderColor: colors.warningSoft, backgroundColor: colors.warningSoft },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 210,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
  },
  rank: { minWidth: 18 },
}));
