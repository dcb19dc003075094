import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField, SubmitButton } from '../../../components/form/formFields';
import { useUnsavedFormGuard, useValidatedForm } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { ScrollScreen } from '../../../components/Screen';
import { pickChanges } from '../../../utils/collections';
import { useMembership } from '../../account/AccountContext';
import { BirthMonthField, PlayerDetailFields, RoleFields } from '../components/memberFields';
import { memberSchema, toMemberFormValues } from '../memberForm';
import { useRosterQuery, useUpdateMember } from '../queries';

export function EditMemberScreen({ navigation, route }) {
  const membership = useMembership();
  const isOwnProfile = route.params.memberId === membership.id;
  const { data: members } = useRosterQuery({ enabled: !isOwnProfile });
  const [member] = useState(() =>
    isOwnProfile ? membership : members.find(({ id }) => id === route.params.memberId),
  );
  const updateMember = useUpdateMember();
  const form = useValidatedForm(memberSchema, toMemberFormValues(member));
  const role = useWatch({ control: form.control, name: 'role' });
  useUnsavedFormGuard(form);

  async function saveMember({ linkedPlayerIds, ...details }) {
    const links = role === 'parent' && !isOwnProfile ? { linkedPlayerIds } : {};
    await updateMember(member.id, { ...pickChanges(member, details), ...links });
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={<BackHeader title={isOwnProfile ? 'Edit profile' : 'Edit member'} />}
      footer={<SubmitButton form={form} title="Save" onSubmit={saveMember} />}
    >
      <FormTextField form={form} name="displayName" label="Name" autoCapitalize="words" />
      {role === 'player' && (
        <>
          <PlayerDetailFields form={form} />
          <BirthMonthField form={form} />
        </>
      )}
      {!isOwnProfile && member.hasUser && <RoleFields form={form} />}
    </ScrollScreen>
  );
}
