import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Card } from '../../../components/Card';
import { SubmitButton, useFormField } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { PickerField } from '../../../components/form/TextField';
import { BackHeader } from '../../../components/Header';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { enqueueSessionEdit, isFieldWrite } from '../../../sync/queueActions';
import { pickChanges } from '../../../utils/collections';
import { CATEGORIES, toDrillSummary } from '../../drills/categories';
import { DrillPickerSheet } from '../../drills/components/DrillPickerSheet';
import { RepsStepper } from '../components/RepsStepper';
import { SessionDetailFields } from '../components/SessionDetailFields';
import { useSessionQuery } from '../queries';
import { sessionSchema, toSessionFields, toSessionFormValues } from '../sessionForm';
import { showSaveToast } from '../showSaveToast';

export function EditSessionScreen({ route }) {
  const query = useSessionQuery(route.params.sessionId);
  const header = <BackHeader title="Edit session" subtitle={query.data?.playerName} />;

  if (!query.data)
    return (
      <QueryScreen query={query} header={header}>
        {() => null}
      </QueryScreen>
    );
  return (
    <Screen header={header}>
      <EditSessionForm initialSession={query.data} />
    </Screen>
  );
}

function EditSessionForm({ initialSession }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // Changes are measured against what the form opened with, so another editor's changes survive.
  const [session] = useState(initialSession);
  const form = useValidatedForm(sessionSchema, {
    ...toSessionFormValues(session),
    drill: toDrillSummary(session),
  });
  const drill = useFormField(form, 'drill');
  const [isPickingDrill, setIsPickingDrill] = useState(false);
  useUnsavedFormGuard(form);

  async function saveChanges(values) {
    const { body, labels } = toSessionFields(values.drill, values);
    const changes = pickChanges(session, body);
    const isRejected = session.pendingWrites?.some(
      (write) => isFieldWrite(write) && write.status === 'rejected',
    );
    if (isRejected || Object.keys(changes).length > 0) {
      showSaveToast(
        await dispatch(enqueueSessionEdit(session.id, { body: changes, labels })),
        'Changes saved.',
      );
    }
    navigation.goBack();
  }

  return (
    <ScrollContent
      footer={<SubmitButton form={form} title="Save changes" onSubmit={saveChanges} />}
    >
      <PickerField
        label="Drill"
        icon={CATEGORIES[drill.value.category].icon}
        text={drill.value.name}
        onPress={() => setIsPickingDrill(true)}
      />
      <Card>
        <RepsStepper form={form} drillName={drill.value.name} />
      </Card>
      <SessionDetailFields
        form={form}
        drill={drill.value}
        playerId={session.playerId}
        storedTime={parseISO(session.performedAt)}
        areNotesUnknown={session.notes === undefined}
      />
      {isPickingDrill && (
        <DrillPickerSheet onSelect={drill.onChange} onClose={() => setIsPickingDrill(false)} />
      )}
    </ScrollContent>
  );
}
