import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../theme/ThemeProvider';
import { radius, sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `isSelected` it is a radio button, or a checkbox if `role` says so. */
export function Chip({
  title,
  label = title,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  fill,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';

  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, fill && styles.fill]}
    >
      <Row
        gap={6}
        justify="center"
        style={[styles.chip, fill && styles.narrow, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={fill ? 1.4 : 2}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

/** One choice among `options`, each `{ value, label, icon? }`. */
export function ChipGroup({ options, value, onChange, isScrollable }) {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      title={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (!isScrollable) return <ChipRow role="radiogroup">{chips}</ChipRow>;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

export function ChipRow(props) {
  const styles = useStyles();

  return <View style={styles.row} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
  fill: { flex: 1, paddingHorizontal: 1 },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  narrow: { paddingHorizontal: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollerContent: { gap: 8, paddingHorizontal: sizes.screenMargin },
}));
