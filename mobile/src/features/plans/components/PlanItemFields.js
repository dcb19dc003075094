import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { FormTextField, useFormField } from '../../../components/form/formFields';
import { FieldButton } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { formatNumber } from '../../../utils/format';
import { LIMITS } from '../../../utils/limits';
import { CategoryTile } from '../../drills/components/CategoryTile';
import { DrillPickerSheet } from '../../drills/components/DrillPickerSheet';
import { createPlanItem, listValidPlanItems } from '../planForm';
import { useThrowLoadQuery } from '../queries';
import { WeekdayPicker } from './WeekdayPicker';

export function PlanItemFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const { errors } = useFormState({ control: form.control, name: 'items' });
  const { data: load } = useThrowLoadQuery(
    listValidPlanItems(useWatch({ control: form.control, name: 'items' })),
  );
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Section title="Drills">
      {fields.map((item, index) => (
        <PlanItemCard
          key={item.id}
          form={form}
          name={`items.${index}`}
          item={item}
          onRemove={() => remove(index)}
        />
      ))}
      {load?.exceedsLimit && (
        <Notice
          tone="warning"
          icon="arm-flex"
          title={`This plan alone is ${formatNumber(load.weeklyThrowReps)} throws a week`}
          message={`More than ${load.weeklyThrowLimit} raises an arm-care flag, before practices and games.`}
        />
      )}
      <Field errorMessage={errors.items?.message ?? errors.items?.root?.message}>
        <Button
          title="Add a drill"
          icon="plus"
          variant="secondary"
          disabled={fields.length >= LIMITS.planItemCount.max}
          onPress={() => setIsPicking(true)}
        />
      </Field>
      {isPicking && (
        <DrillPickerSheet
          isSelectable={(drill) => drill.shared}
          onSelect={(drill) => append(createPlanItem(drill), { shouldFocus: false })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

function PlanItemCard({ form, name, item, onRemove }) {
  const weekdays = useFormField(form, `${name}.weekdays`);

  return (
    <Card gap={6} style={styles.card}>
      <ListRow
        leading={<CategoryTile category={item.category} />}
        title={item.drillName}
        trailing={
          <FieldButton icon="close" label={`Remove ${item.drillName}`} onPress={onRemove} />
        }
      />
      <FormTextField
        form={form}
        name={`${name}.targetReps`}
        label={`Reps of ${item.drillName}`}
        isLabelHidden
        unit="reps a day"
        inputMode="numeric"
      />
      <Field errorMessage={weekdays.errorMessage}>
        <WeekdayPicker value={weekdays.value} onChange={weekdays.onChange} />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4, paddingBottom: 10 } });
