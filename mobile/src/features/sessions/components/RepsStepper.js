import { TextInput } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useFormField } from '../../../components/form/formFields';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { createStyleHook, useTheme } from '../../../theme/ThemeProvider';
import { typography } from '../../../theme/tokens';
import { pluralizeNoun } from '../../../utils/format';
import { LIMITS } from '../../../utils/limits';
import { parseWholeNumber } from '../../../utils/validation';

const PRESETS = [10, 25, 50, 75, 100];

export function RepsStepper({ form, drillName }) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { haptics } = useServices();
  const { value, onChange, errorMessage } = useFormField(form, 'reps');
  const reps = Math.round(parseWholeNumber(value)) || 0;

  function setReps(nextReps) {
    haptics.playTap();
    onChange(String(Math.min(Math.max(nextReps, LIMITS.reps.min), LIMITS.reps.max)));
  }

  return (
    <Column gap={4}>
      <Row>
        <IconButton
          icon="minus"
          label="One rep fewer"
          size={56}
          isRaised
          onPress={() => setReps(reps - 1)}
        />
        <Column fill>
          <TextInput
            aria-label="Reps"
            value={value}
            onChangeText={onChange}
            inputMode="numeric"
            selectTextOnFocus
            selectionColor={colors.accent}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={1}
            style={styles.input}
          />
          <Text
            variant="caption"
            color={errorMessage ? 'danger' : 'textMuted'}
            align="center"
            numberOfLines={2}
            role={errorMessage ? 'alert' : undefined}
            aria-live="polite"
          >
            {errorMessage ?? `${pluralizeNoun(reps, 'rep')} of ${drillName}`}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          label="One rep more"
          size={56}
          isRaised
          onPress={() => setReps(reps + 1)}
        />
      </Row>
      <Row gap={6} role="radiogroup">
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            title={String(preset)}
            label={`${preset} reps`}
            isSelected={preset === reps}
            fill
            onPress={() => setReps(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    ...typography.numberHero,
    height: 68,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
