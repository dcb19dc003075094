import * as yup from 'yup';

import { RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import {
  FormChipField,
  FormDateField,
  FormSelectField,
  FormTextField,
  SubmitButton,
} from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { ScrollScreen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';
import { createEndDateSchema, nameSchema } from '../../../utils/validation';
import { useMembership } from '../../account/AccountContext';
import { useRosterQuery } from '../../roster/queries';
import { useDeleteTeam, useTransferAdminRole, useUpdateTeam } from '../queries';
import { listTimeZoneOptions, TEAM_LEVEL_OPTIONS } from '../teamOptions';

const schema = yup.object({
  name: nameSchema.required('Enter the team’s name.'),
  seasonStart: yup.string(),
  seasonEnd: createEndDateSchema('seasonStart'),
});

export function TeamSettingsScreen({ navigation }) {
  const { name, level, seasonStart, seasonEnd, timeZone } = useMembership().team;
  const { getTimeZone } = useServices();
  const updateTeam = useUpdateTeam();
  const form = useValidatedForm(schema, { name, level, seasonStart, seasonEnd, timeZone });
  useUnsavedFormGuard(form);

  async function saveSettings(settings) {
    await updateTeam(settings);
    showToast('Team settings saved.');
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<BackHeader title="Team settings" />}
      footer={<SubmitButton form={form} title="Save" onSubmit={saveSettings} />}
    >
      <FormTextField form={form} name="name" label="Team name" autoCapitalize="words" />
      <FormChipField
        form={form}
        name="level"
        label="Level"
        hint="On a youth team, each player joins with a guardian’s consent."
        options={TEAM_LEVEL_OPTIONS}
      />
      <FormDateField form={form} name="seasonStart" label="Season starts" />
      <FormDateField form={form} name="seasonEnd" label="Season ends" />
      <FormSelectField
        form={form}
        name="timeZone"
        label="Time zone"
        icon="earth"
        options={listTimeZoneOptions([timeZone, getTimeZone()])}
      />
      <OwnershipSection teamName={name} />
    </ScrollScreen>
  );
}

function OwnershipSection({ teamName }) {
  const showDialog = useDialog();
  const deleteTeam = useDeleteTeam();
  const transferAdminRole = useTransferAdminRole();
  const { data: members = [] } = useRosterQuery();
  const coaches = members.filter(({ role }) => role === 'coach');

  function confirmTransfer(coach) {
    showDialog({
      title: `Make ${coach.displayName} the admin?`,
      message: 'You become a coach, and can no longer change team settings or manage coaches.',
      confirmTitle: 'Transfer',
      onConfirm: () => transferAdminRole(coach.id),
    });
  }

  function confirmDeletion() {
    showDialog({
      title: `Delete ${teamName}?`,
      message:
        'Every member loses access, and all sessions, photos, videos, goals and plans are erased. This can’t be undone. To keep the sessions, export them first.',
      confirmTitle: 'Delete for good',
      onConfirm: deleteTeam,
    });
  }

  return (
    <Section title="Ownership">
      <RowGroup>
        {coaches.length === 0 && (
          <ListRow
            icon="account-key-outline"
            title="Transfer the admin role"
            subtitle="Invite a coach first."
          />
        )}
        {coaches.map((coach) => (
          <ListRow
            key={coach.id}
            icon="account-key-outline"
            title="Transfer the admin role"
            subtitle={`To ${coach.displayName}`}
            onPress={() => confirmTransfer(coach)}
          />
        ))}
        <ListRow
          icon="trash-can-outline"
          title="Delete team"
          isDestructive
          trailing={null}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
}
