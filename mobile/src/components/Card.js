import { Children } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a button, and must not contain another. */
export function Card({ onPress, gap = 12, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap }, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows, with a line between them. */
export function RowGroup({ children }) {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.separator}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: 16,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  group: { paddingVertical: 2 },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
