import { useWatch } from 'react-hook-form';

import {
  FormChipField,
  FormDateField,
  FormSwitchField,
  FormTextField,
  SubmitButton,
} from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { useToday } from '../../../utils/clock';
import { toOptions } from '../../../utils/collections';
import { CATEGORY_OPTIONS } from '../../drills/categories';
import { FormPlayerPicker } from '../../roster/components/playerPickers';
import { goalSchema, toGoalFormValues } from '../goalForm';
import { useSaveGoal } from '../queries';

const TYPE_OPTIONS = toOptions({
  reps: 'Rep target',
  category: 'Category focus',
  headToHead: 'Head to head',
});
const SCOPE_OPTIONS = toOptions({ team: 'The team', player: 'One player' });

export function GoalFormScreen({ navigation, route }) {
  const goal = route.params?.goal;
  const today = useToday();
  const saveGoal = useSaveGoal(goal?.id);
  const form = useValidatedForm(goalSchema, toGoalFormValues(goal, today));
  const [type, scope] = useWatch({ control: form.control, name: ['type', 'scope'] });
  const isHeadToHead = type === 'headToHead';
  const isForOnePlayer = !isHeadToHead && scope === 'player';
  useUnsavedFormGuard(form);

  async function submitGoal(values) {
    await saveGoal({ ...values, category: type === 'reps' ? null : values.category });
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<BackHeader title={goal ? 'Edit goal' : 'New goal'} />}
      footer={<SubmitButton form={form} title="Save goal" onSubmit={submitGoal} />}
    >
      <FormChipField form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      {!isHeadToHead && (
        <FormChipField form={form} name="scope" label="For" options={SCOPE_OPTIONS} />
      )}
      <FormPlayerPicker
        form={form}
        name="participantIds"
        label={isForOnePlayer ? 'Player' : 'Players'}
        placeholder={isHeadToHead || isForOnePlayer ? 'Choose' : 'Everyone'}
        isSingleChoice={isForOnePlayer}
      />
      {isHeadToHead && (
        <FormSwitchField
          form={form}
          name="isOpen"
          title="Let players join"
          subtitle="The most reps by the end date wins."
        />
      )}
      {type !== 'reps' && (
        <FormChipField
          form={form}
          name="category"
          label={isHeadToHead ? 'Category (optional)' : 'Category'}
          options={CATEGORY_OPTIONS}
          isOptional={isHeadToHead}
        />
      )}
      {!isHeadToHead && (
        <FormTextField
          form={form}
          name="targetReps"
          label="Target"
          unit="reps"
          inputMode="numeric"
        />
      )}
      <FormDateField form={form} name="startDate" label="Starts" />
      <FormDateField form={form} name="endDate" label="Ends" />
      <FormTextField form={form} name="title" label="Name (optional)" />
    </ScrollScreen>
  );
}
