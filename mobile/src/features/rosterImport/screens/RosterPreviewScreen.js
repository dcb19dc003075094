import { useState } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useDiscardGuard } from '../../../components/form/forms';
import { BackHeader } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenFooter, ScrollScreen, useContentStyle } from '../../../components/Screen';
import { formatCount } from '../../../utils/format';
import { PreviewRowCard } from '../components/PreviewRowCard';
import { PreviewRowSheet } from '../components/PreviewRowSheet';
import { useImportRoster } from '../queries';

export function RosterPreviewScreen({ navigation, route }) {
  const { skippedRows } = route.params;
  const importRoster = useImportRoster();
  const contentStyle = useContentStyle();
  const [rows, setRows] = useState(route.params.rows);
  const [editedIndex, setEditedIndex] = useState(null);
  const [result, setResult] = useState(null);
  const includedRows = rows.filter((row) => !row.isSkipped);
  const problemCount = includedRows.filter((row) => row.errors.length > 0).length;
  useDiscardGuard(rows !== route.params.rows && !result);

  function changeRow(rowIndex, changes) {
    setRows(rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)));
  }

  if (result) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="account-group-outline"
          title="Roster imported"
          message={`Added ${formatCount(result.addedPlayerCount, 'player')} and sent ${formatCount(result.inviteCount, 'invite')}.`}
          action={{ title: 'See the roster', onPress: () => navigation.popTo('Roster') }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={<BackHeader title="Check the roster" subtitle={formatCount(rows.length, 'row')} />}
    >
      <FlatList
        data={rows}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          skippedRows.length > 0 ? (
            <Notice
              title={`Left out ${formatCount(skippedRows.length, 'line')} with no player`}
              message={skippedRows.join('\n')}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <PreviewRowCard
            row={item}
            onEdit={() => setEditedIndex(index)}
            onToggleSkipped={() => changeRow(index, { isSkipped: !item.isSkipped })}
          />
        )}
      />
      <ScreenFooter>
        {problemCount > 0 && (
          <Notice
            tone="warning"
            icon="alert-outline"
            title={`Fix or skip ${formatCount(problemCount, 'row')} first.`}
          />
        )}
        <Button
          title={`Import ${formatCount(includedRows.length, 'player')}`}
          disabled={problemCount > 0 || includedRows.length === 0}
          onPress={() => importRoster(includedRows).then(setResult)}
        />
      </ScreenFooter>
      {editedIndex !== null && (
        <PreviewRowSheet
          row={rows[editedIndex]}
          onSave={(changes) => changeRow(editedIndex, changes)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Screen>
  );
}
