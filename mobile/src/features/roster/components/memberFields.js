import { useWatch } from 'react-hook-form';

import { FormChipField, FormSelectField, FormTextField } from '../../../components/form/formFields';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { toOptions } from '../../../utils/collections';
import { useMembership } from '../../account/AccountContext';
import { ROLE_LABELS, THROWING_HAND_LABELS } from '../members';
import { usePlayersQuery } from '../queries';
import { FormPlayerChecklist } from './playerPickers';

const POSITIONS = [
  'Pitcher',
  'Catcher',
  'First base',
  'Second base',
  'Third base',
  'Shortstop',
  'Left field',
  'Center field',
  'Right field',
  'Infield',
  'Outfield',
  'Utility',
];

export function PlayerDetailFields({ form }) {
  const positions = [...new Set([...POSITIONS, form.formState.defaultValues.position])].filter(
    Boolean,
  );
  const positionOptions = [
    { value: null, label: 'Not set' },
    ...positions.map((position) => ({ value: position, label: position })),
  ];

  return (
    <>
      <Row align="flex-start">
        <FormTextField
          form={form}
          name="jerseyNumber"
          label="Jersey number"
          inputMode="numeric"
          fill
        />
        <FormSelectField
          form={form}
          name="position"
          label="Position"
          options={positionOptions}
          fill
        />
      </Row>
      <FormChipField
        form={form}
        name="throws"
        label="Throwing hand"
        options={toOptions(THROWING_HAND_LABELS)}
        isOptional
      />
    </>
  );
}

export function BirthMonthField({ form }) {
  return (
    <FormTextField
      form={form}
      name="birthMonth"
      label="Birth month and year (optional)"
      placeholder="MM/YYYY"
      hint="Sets the pitching rest guide. Only the player, their parents and coaches see it."
      keyboardType="numbers-and-punctuation"
    />
  );
}

/** The roles that the current member may give, and the players of a parent. */
export function RoleFields({ form }) {
  const { canManageRole } = useMembership();
  const playersQuery = usePlayersQuery();
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <>
      <FormChipField
        form={form}
        name="role"
        label="Role"
        options={toOptions(ROLE_LABELS).filter(({ value }) => canManageRole(value))}
      />
      {role === 'parent' && (
        <QueryView query={playersQuery}>
          {(players) => (
            <FormPlayerChecklist
              form={form}
              name="linkedPlayerIds"
              label="Parent of"
              players={players}
            />
          )}
        </QueryView>
      )}
    </>
  );
}
