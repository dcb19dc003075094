import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton, TextButton } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';

/** @param {import('../../../api/schema').RowError} error */
function describeRowError({ code, value }) {
  return {
    name_missing: 'This row has no name.',
    name_too_long: 'This name is too long.',
    jersey_invalid: `“${value}” isn’t a jersey number.`,
    email_invalid: `“${value}” isn’t one email address.`,
    parent_email_invalid: `“${value}” isn’t an email address.`,
    duplicate_row: 'This player is in the list twice.',
    player_removed: 'This player was removed. Restore them from the roster instead.',
  }[code];
}

export function PreviewRowCard({ row, onEdit, onToggleSkipped }) {
  const name = row.displayName || 'No name';
  const skipButton = (
    <TextButton
      title={row.isSkipped ? 'Include' : 'Skip'}
      label={`${row.isSkipped ? 'Include' : 'Skip'} ${name}`}
      onPress={onToggleSkipped}
    />
  );

  if (row.isSkipped)
    return (
      <RowGroup>
        <ListRow title={name} subtitle="Skipped" trailing={skipButton} />
      </RowGroup>
    );
  return (
    <Card gap={6} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} jerseyNumber={row.jerseyNumber} />}
        title={name}
        subtitle={row.isOnRoster ? 'Already on the roster' : row.position}
        trailing={
          <Row gap={8}>
            {skipButton}
            <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={onEdit} />
          </Row>
        }
      />
      <EmailLine icon="email-outline" text={row.email ?? 'No email. Coaches log for them.'} />
      {row.parentEmails.map((email) => (
        <EmailLine key={email} icon="account-heart-outline" text={`Parent: ${email}`} />
      ))}
      {row.errors.map((error) => (
        <Notice
          key={error.code + error.value}
          tone="danger"
          icon="alert-circle-outline"
          title={describeRowError(error)}
        />
      ))}
    </Card>
  );
}

function EmailLine({ icon, text }) {
  return (
    <Row gap={8}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="caption" color="textMuted" fill>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
