import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CountBadge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useAttentionCount } from '../../analytics/queries';

export function CoachShortcuts() {
  const attentionCount = useAttentionCount();

  return (
    <Row gap={8} align="stretch">
      <Shortcut
        icon="chart-box-outline"
        title="Analytics"
        routeName="TeamAnalytics"
        count={attentionCount}
      />
      <Shortcut icon="arm-flex-outline" title="Arms" routeName="Arms" />
      <Shortcut icon="calendar-check-outline" title="Plans" routeName="Plans" />
      <Shortcut icon="account-group-outline" title="Roster" routeName="Roster" />
    </Row>
  );
}

function Shortcut({ icon, title, routeName, count = 0 }) {
  const navigation = useNavigation();

  return (
    <Card
      gap={4}
      label={count > 0 ? `${title}, ${count} to review` : title}
      onPress={() => navigation.navigate(routeName)}
      style={styles.shortcut}
    >
      <Icon name={icon} size={26} color="accentText" />
      <Text variant="badge" maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <CountBadge count={count} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    marginTop: 2,
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
});
