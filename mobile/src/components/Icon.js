import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

/** A decorative Material Design icon in a theme color. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();

  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tint of its own color. */
export function IconTile({ name, color = 'accentText', size = 40 }) {
  const { colors } = useTheme();
  // The light theme's yellows are dark for contrast, and a tint of them would be beige.
  const isYellow = color === 'accentText' || color === 'hitting';
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: isYellow ? `${colors.accent}2E` : `${colors[color]}26`,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon name={name} color={color} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
