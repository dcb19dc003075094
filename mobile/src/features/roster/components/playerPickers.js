import { useState } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { useFormField } from '../../../components/form/formFields';
import { PickerField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { CheckRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { toggleValue } from '../../../utils/collections';
import { formatCount } from '../../../utils/format';
import { formatMemberNames } from '../members';
import { usePlayersQuery } from '../queries';

export function FormPlayerChecklist({ form, name, label, players }) {
  const { value, onChange, errorMessage } = useFormField(form, name);

  return (
    <Column gap={6}>
      <Field label={label} errorMessage={errorMessage} />
      <PlayerChecklist players={players} selectedIds={value} onChange={onChange} />
    </Column>
  );
}

/** A field that picks players in a sheet. Its value is a list of ids, also with `isSingleChoice`. */
export function FormPlayerPicker({ form, name, isSingleChoice, ...fieldProps }) {
  const { value, onChange, errorMessage } = useFormField(form, name);
  const query = usePlayersQuery();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function changeSelection(ids) {
    onChange(isSingleChoice ? ids.slice(-1) : ids);
    if (isSingleChoice) closeSheet();
  }

  return (
    <>
      <PickerField
        icon="account-multiple-outline"
        text={summarizePlayers(query.data, value)}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Sheet
          title={fieldProps.label}
          isTall
          onClose={closeSheet}
          footer={!isSingleChoice && <Button title="Done" onPress={closeSheet} />}
        >
          <QueryView query={query}>
            {(players) => (
              <PlayerChecklist players={players} selectedIds={value} onChange={changeSelection} />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}

export function summarizePlayers(players, ids) {
  return ids.length > 2 ? formatCount(ids.length, 'player') : formatMemberNames(players, ids);
}

/** `renderDetails(player)` adds content under each selected player. */
export function PlayerChecklist({ players, selectedIds, onChange, renderDetails }) {
  if (players.length === 0)
    return (
      <Notice title="No players yet" message="Add players under Me, then Roster and invites." />
    );
  return (
    <RowGroup>
      {players.map((player) => (
        <View key={player.id}>
          <CheckRow
            leading={<MemberAvatar member={player} />}
            title={player.displayName}
            isChecked={selectedIds.includes(player.id)}
            onPress={() => onChange(toggleValue(selectedIds, player.id))}
          />
          {selectedIds.includes(player.id) && renderDetails?.(player)}
        </View>
      ))}
    </RowGroup>
  );
}
