import { useState } from 'react';
import * as yup from 'yup';

import { EmptyState } from '../../../components/EmptyState';
import { FormChipField, FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { EMAIL_INPUT_PROPS } from '../../../components/form/TextField';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { LIMITS } from '../../../utils/limits';
import { createCountSchema, emailSchema, nameSchema } from '../../../utils/validation';
import { TEAM_LEVEL_OPTIONS } from '../../team/teamOptions';
import { useCreateAccessRequest } from '../queries';

const schema = yup.object({
  name: nameSchema.required('Enter your name.'),
  email: emailSchema,
  teamName: nameSchema.required('Enter the team’s name.'),
  rosterSize: createCountSchema(LIMITS.rosterSize, 'players'),
});

export function AccessRequestScreen({ navigation, route }) {
  const createAccessRequest = useCreateAccessRequest();
  const [sentRequest, setSentRequest] = useState(null);
  const form = useValidatedForm(schema, {
    name: '',
    email: route.params.email,
    teamName: '',
    level: 'youth',
    rosterSize: '',
  });
  useUnsavedFormGuard(form);

  async function sendRequest(request) {
    await createAccessRequest(request);
    setSentRequest(request);
  }

  if (sentRequest) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="email-check-outline"
          title="Request sent"
          message={`We’ll review ${sentRequest.teamName} and write to ${sentRequest.email}. If it’s approved, that email has your admin invite.`}
          action={{ title: 'Back to sign-in', onPress: () => navigation.goBack() }}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={<BackHeader title="Start a team" />}
      footer={<SubmitButton form={form} title="Send request" onSubmit={sendRequest} />}
    >
      <Text color="textMuted">
        Cagework is invite-only. Tell us about your team. Joining one that’s already here? Ask its
        coach for an invite.
      </Text>
      <FormTextField
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
      />
      <FormTextField form={form} name="teamName" label="Team name" autoCapitalize="words" />
      <FormChipField form={form} name="level" label="Level" options={TEAM_LEVEL_OPTIONS} />
      <FormTextField
        form={form}
        name="rosterSize"
        label="About how many players?"
        inputMode="numeric"
        unit="players"
      />
    </ScrollScreen>
  );
}
