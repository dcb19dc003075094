import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormTextField, useFormField } from '../../../components/form/formFields';
import { PickerField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { PlayerChecklist, summarizePlayers } from '../../roster/components/playerPickers';
import { usePlayersQuery } from '../../roster/queries';
import { METRIC_NAMES, METRICS } from '../../sessions/metrics';

const METRIC_OPTIONS = METRIC_NAMES.map((metric) => ({
  value: metric,
  label: METRICS[metric].shortLabel,
}));

/** Lets a coach tick players, and give some of them other reps or a measurement. */
export function GroupPicker({ form }) {
  const query = usePlayersQuery();
  const { value: playerIds, onChange, errorMessage } = useFormField(form, 'playerIds');
  const { errors } = useFormState({ control: form.control });
  const [isOpen, setIsOpen] = useState(false);
  const allIds = query.data?.map(({ id }) => id) ?? [];
  const isEveryone = allIds.length > 0 && allIds.every((id) => playerIds.includes(id));
  const isGroup = playerIds.length > 1;

  function changePlayers(ids) {
    // Equipment belongs to one player.
    form.setValue('equipment', null);
    onChange(ids);
  }

  return (
    <Field
      errorMessage={errorMessage ?? (errors.entries && 'Check the numbers beside the players.')}
    >
      <Row gap={8}>
        <PickerField
          label="Players"
          isLabelHidden
          icon="account-multiple-outline"
          placeholder="Choose players"
          text={summarizePlayers(query.data, playerIds)}
          fill
          onPress={() => setIsOpen(true)}
        />
        <Chip
          title="Everyone"
          role="checkbox"
          isSelected={isEveryone}
          onPress={() => changePlayers(isEveryone ? [] : allIds)}
        />
      </Row>
      {isOpen && (
        <Sheet
          title="Who did it?"
          subtitle={`${playerIds.length} of ${allIds.length} chosen`}
          isTall
          onClose={() => setIsOpen(false)}
          footer={
            <>
              {isGroup && <GroupMetricChips form={form} />}
              <Button title="Done" onPress={() => setIsOpen(false)} />
            </>
          }
        >
          <QueryView query={query}>
            {(players) => (
              <PlayerChecklist
                players={players}
                selectedIds={playerIds}
                onChange={changePlayers}
                renderDetails={(player) =>
                  isGroup && <PlayerEntryFields form={form} player={player} />
                }
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </Field>
  );
}

function GroupMetricChips({ form }) {
  const { value, onChange } = useFormField(form, 'groupMetric');

  return (
    <ChipGroup
      options={[{ value: null, label: 'Reps only' }, ...METRIC_OPTIONS]}
      value={value}
      onChange={onChange}
      isScrollable
    />
  );
}

function PlayerEntryFields({ form, player }) {
  const [groupReps, groupMetric] = useWatch({
    control: form.control,
    name: ['reps', 'groupMetric'],
  });

  return (
    <Row align="flex-start" style={styles.entry}>
      <FormTextField
        form={form}
        name={`entries.${player.id}.reps`}
        label={`Reps for ${player.displayName}`}
        isLabelHidden
        placeholder={groupReps}
        unit="reps"
        inputMode="numeric"
        fill
      />
      {groupMetric && (
        <FormTextField
          form={form}
          name={`entries.${player.id}.metricValue`}
          label={`${METRICS[groupMetric].label} for ${player.displayName}`}
          isLabelHidden
          placeholder={METRICS[groupMetric].shortLabel}
          unit={METRICS[groupMetric].unit}
          inputMode="decimal"
          fill
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: 12 } });
