import { StyleSheet } from 'react-native';

import { Seam } from '../../../components/artwork';
import { MemberAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { sizes } from '../../../theme/tokens';
import { describePlayer, ROLE_LABELS } from '../members';

export function MemberCard({ member, editLabel, onEdit }) {
  const details = [member.role === 'player' && describePlayer(member), member.email].filter(
    Boolean,
  );

  return (
    <Card gap={2} style={styles.card}>
      <Seam size={84} color="accent" opacity={0.35} />
      <Row>
        <MemberAvatar member={member} size={60} ringColor="accent" />
        <Column fill>
          <Text variant="cardTitle">{member.displayName}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" color="textMuted">
              {detail}
            </Text>
          ))}
        </Column>
      </Row>
      <Row justify="space-between" style={styles.footer}>
        <Badge title={ROLE_LABELS[member.role]} tone="accent" />
        {onEdit && <TextButton title={editLabel} onPress={onEdit} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingBottom: 6 },
  footer: { minHeight: sizes.touchTarget },
});
