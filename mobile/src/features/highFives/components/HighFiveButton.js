import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import { enqueueHighFive } from '../../../sync/queueActions';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius, sizes } from '../../../theme/tokens';
import { formatCount, formatList, getFirstName } from '../../../utils/format';

export function HighFiveButton({ session, isOnAccent }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { id, hasHighFived, highFiveCount, playerName } = session;
  const [activeColor, inactiveColor] = isOnAccent ? ['accent', 'onMedia'] : ['accentText', 'text'];
  const color = hasHighFived ? activeColor : inactiveColor;

  function toggleHighFive() {
    dispatch(enqueueHighFive(id, !hasHighFived));
    haptics.playTap();
    if (!hasHighFived) scale.set(withSequence(withTiming(1.25, { duration: 90 }), withSpring(1)));
  }

  return (
    <Touchable
      label={`High-five ${playerName}, ${highFiveCount} so far`}
      aria-selected={hasHighFived}
      onPress={toggleHighFive}
      style={styles.touchTarget}
    >
      <Animated.View
        style={[
          styles.pill,
          hasHighFived && styles.active,
          isOnAccent && styles.onAccent,
          popStyle,
        ]}
      >
        <Icon
          name={hasHighFived ? 'hand-back-right' : 'hand-back-right-outline'}
          size={18}
          color={color}
        />
        <Text variant="chip" color={color} maxFontSizeMultiplier={1.4}>
          {highFiveCount}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

export function HighFiveRow({ session, children }) {
  return (
    <Row gap={10}>
      <HighFiveButton session={session} />
      <Text variant="caption" color="textMuted" fill>
        {describeHighFives(session)}
      </Text>
      {children}
    </Row>
  );
}

function describeHighFives({ hasHighFived, highFiveCount, highFiveNames }) {
  if (highFiveCount === 0) return 'No high-fives yet';
  const names = [...(hasHighFived ? ['You'] : []), ...highFiveNames.map(getFirstName)].slice(0, 2);
  const otherCount = highFiveCount - names.length;
  return formatList(otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names);
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  onAccent: { borderColor: colors.onAccent, backgroundColor: colors.onAccent },
}));
