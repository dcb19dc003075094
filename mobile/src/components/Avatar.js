import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { getInitials } from '../utils/format';
import { Text } from './Text';

/** A jersey number, or initials when there is none. `ringColor` names a theme color. */
export function Avatar({ name, jerseyNumber, size = 40, ringColor }) {
  const { colors } = useTheme();
  const text = String(jerseyNumber ?? getInitials(name));
  const fontSize = size * (text.length > 2 || typeof jerseyNumber !== 'number' ? 0.33 : 0.42);
  const circleStyle = {
    width: size,
    height: size,
    borderWidth: ringColor ? 2.5 : 1,
    borderColor: colors[ringColor ?? 'border'],
    backgroundColor: colors.surfaceRaised,
  };

  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Text
        variant="numberSmall"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {text}
      </Text>
    </View>
  );
}

/** `player` is any response that has `playerName` and `jerseyNumber`. */
export function PlayerAvatar({ player, ...props }) {
  return <Avatar name={player.playerName} jerseyNumber={player.jerseyNumber} {...props} />;
}

export function MemberAvatar({ member, ...props }) {
  return <Avatar name={member.displayName} jerseyNumber={member.jerseyNumber} {...props} />;
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
