import { StyleSheet, View } from 'react-native';

/** Lays children out side by side. `fill` takes the remaining space of the parent. */
export function Row({
  gap = 12,
  rowGap = gap,
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    columnGap: gap,
    rowGap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };

  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Column({ gap = 0, align, justify, fill, style, ...props }) {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
