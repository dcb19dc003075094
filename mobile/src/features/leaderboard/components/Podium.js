import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PlayerAvatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { abbreviateName, formatCount, formatNumber, formatOrdinal } from '../../../utils/format';
import { getMedalColor } from '../splitPodium';

const STEP_HEIGHTS = [100, 80, 66];

export function Podium({ entries, unit }) {
  const [first, second, third] = entries;

  return (
    <Row gap={8} align="flex-end" justify="center">
      {[second, first, third].filter(Boolean).map((entry) => (
        <PodiumStep
          key={entry.playerId}
          entry={entry}
          unit={unit}
          isTied={entries.some((other) => other !== entry && other.rank === entry.rank)}
        />
      ))}
    </Row>
  );
}

function PodiumStep({ entry, unit, isTied }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { playerId, playerName, rank, value } = entry;
  const isFirst = rank === 1;
  const rankLabel = `${isTied ? 'Tied ' : ''}${formatOrdinal(rank)}`;

  return (
    <Touchable
      label={`${rankLabel}, ${playerName}, ${formatCount(value, unit)}`}
      onPress={() => navigation.navigate('PlayerProfile', { playerId })}
      style={styles.column}
    >
      {isFirst && <Icon name="crown" size={26} color="hitting" />}
      <PlayerAvatar player={entry} size={isFirst ? 68 : 56} ringColor={getMedalColor(entry)} />
      <Text variant="chip" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
        {abbreviateName(playerName)}
      </Text>
      <View
        style={[styles.step, isFirst && styles.firstStep, { minHeight: STEP_HEIGHTS[rank - 1] }]}
      >
        <Text
          variant={value < 10_000 ? 'number' : 'numberSmall'}
          color={isFirst ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.1}
        >
          {formatNumber(value)}
        </Text>
        <Text variant="caption" color={isFirst ? 'onAccentMuted' : 'textMuted'}>
          {rankLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  column: { flex: 1, maxWidth: '34%', gap: 4, alignItems: 'center', paddingBottom: 4 },
  name: { maxWidth: '100%' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstStep: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
