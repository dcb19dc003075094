import * as yup from 'yup';

import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import {
  FormChipField,
  FormSwitchField,
  FormTextField,
  SubmitButton,
  useFormField,
} from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { toggleValue } from '../../../utils/collections';
import { nameSchema, notesSchema, repsSchema } from '../../../utils/validation';
import { METRIC_NAMES, METRICS } from '../../sessions/metrics';
import { CATEGORY_OPTIONS } from '../categories';
import { useCreateDrill, useUpdateDrill } from '../queries';

const schema = yup.object({
  name: nameSchema.required('Give the drill a name.'),
  description: notesSchema,
  defaultReps: repsSchema,
});
const NEW_DRILL = {
  name: '',
  category: 'hitting',
  description: '',
  defaultReps: 25,
  metrics: [],
  shared: true,
};

export function DrillFormScreen({ navigation, route }) {
  const { id, name, category, description, defaultReps, metrics, shared } =
    route.params?.drill ?? NEW_DRILL;
  const createDrill = useCreateDrill();
  const updateDrill = useUpdateDrill();
  const form = useValidatedForm(schema, {
    name,
    category,
    description,
    defaultReps: String(defaultReps),
    metrics,
    shared,
  });
  const metricsField = useFormField(form, 'metrics');
  useUnsavedFormGuard(form);

  async function saveDrill(values) {
    if (id) {
      await updateDrill(id, values);
      navigation.goBack();
      return;
    }
    const drill = await createDrill(values);
    navigation.replace('DrillDetail', { drillId: drill.id });
  }

  return (
    <ScrollScreen
      header={<BackHeader title={id ? 'Edit drill' : 'New drill'} />}
      footer={<SubmitButton form={form} title="Save drill" onSubmit={saveDrill} />}
    >
      <FormTextField form={form} name="name" label="Name" />
      <FormChipField
        form={form}
        name="category"
        label="Category"
        hint="If a ball is thrown, pick Throwing or Pitching so it counts for arm care."
        options={CATEGORY_OPTIONS}
      />
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="The set-up, a cue or two, and what counts as one rep"
        hint={!id && 'You can add a reference video on the next screen.'}
        multiline
      />
      <FormTextField
        form={form}
        name="defaultReps"
        label="Typical reps"
        inputMode="numeric"
        unit="reps"
      />
      <Field label="Default metrics">
        <ChipRow>
          {METRIC_NAMES.map((metric) => (
            <Chip
              key={metric}
              title={METRICS[metric].label}
              role="checkbox"
              isSelected={metricsField.value.includes(metric)}
              onPress={() => metricsField.onChange(toggleValue(metricsField.value, metric))}
            />
          ))}
        </ChipRow>
      </Field>
      <FormSwitchField
        form={form}
        name="shared"
        title="Share with the team"
        subtitle="When off, only coaches see it."
      />
    </ScrollScreen>
  );
}
