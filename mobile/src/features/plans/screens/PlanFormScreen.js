import { FormDateField, FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { useToday } from '../../../utils/clock';
import { FormPlayerPicker } from '../../roster/components/playerPickers';
import { usePlayersQuery } from '../../roster/queries';
import { PlanItemFields } from '../components/PlanItemFields';
import { planSchema, toPlanFormValues } from '../planForm';
import { useSavePlan } from '../queries';

export function PlanFormScreen({ navigation, route }) {
  const { plan, isCopy } = route.params ?? {};
  const editedPlan = isCopy ? undefined : plan;
  const today = useToday();
  const { data: players } = usePlayersQuery();
  const savePlan = useSavePlan(editedPlan?.id);
  const form = useValidatedForm(planSchema, toPlanFormValues({ plan, isCopy, today, players }));
  const hasPastDays = editedPlan?.startDate < today;
  useUnsavedFormGuard(form);

  async function submitPlan(settings) {
    const savedPlan = await savePlan(settings);
    navigation.popTo('PlanDetail', { planId: savedPlan.id });
  }

  return (
    <ScrollScreen
      header={<BackHeader title={editedPlan ? 'Edit plan' : 'New plan'} />}
      footer={<SubmitButton form={form} title="Save plan" onSubmit={submitPlan} />}
    >
      {hasPastDays && <Notice title="Changes apply from today. Past days stay as they were." />}
      <FormTextField form={form} name="name" label="Name" placeholder="Winter hitting" />
      <FormPlayerPicker
        form={form}
        name="playerIds"
        label="Assigned to"
        placeholder="The whole team"
      />
      <FormDateField form={form} name="startDate" label="Starts" disabled={hasPastDays} />
      <FormDateField form={form} name="endDate" label="Ends" />
      <PlanItemFields form={form} />
    </ScrollScreen>
  );
}
