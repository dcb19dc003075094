import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { describePlayer, ROLE_LABELS } from '../members';

export function MemberCard({ member, editLabel, onEdit }) {
  const details = [member.role === 'player' && describePlayer(member), member.email].filter(
    Boolean,
  );

  return (
    <Card>
      <Row>
        <MemberAvatar member={member} size={60} ringColor="accent" />
        <Column gap={2} align="flex-start" fill>
          <Text variant="cardTitle" style={styles.line}>
            {member.displayName}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted" style={styles.line}>
              {detail}
            </Text>
          ))}
          <View style={styles.badge}>
            <Badge title={ROLE_LABELS[member.role]} tone="accent" />
          </View>
        </Column>
        {onEdit && <IconButton icon="pencil-outline" label={editLabel} onPress={onEdit} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '100%' }, badge: { marginTop: 4 } });
