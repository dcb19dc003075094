import { RowGroup } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { SwitchRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryScreen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useMembership } from '../../account/AccountContext';
import { useNotificationPreferencesQuery, useUpdateNotificationPreferences } from '../queries';

const IN_APP_PREFERENCES = [
  { name: 'highFives', icon: 'hand-back-right-outline', title: 'High-fives', roles: ['player'] },
  {
    name: 'nudges',
    icon: 'bullhorn-outline',
    title: 'Nudges from coaches',
    roles: ['player', 'parent'],
  },
  {
    name: 'feedback',
    icon: 'comment-text-outline',
    title: 'Coach feedback',
    roles: ['player', 'parent'],
  },
  {
    name: 'armCare',
    icon: 'arm-flex-outline',
    title: 'Arm-care flags',
    roles: ['admin', 'coach', 'parent'],
  },
  {
    name: 'goals',
    icon: 'flag-checkered',
    title: 'Completed goals',
    roles: ['admin', 'coach', 'parent', 'player'],
  },
];

export function NotificationSettingsScreen() {
  const { role, isPlayer } = useMembership();
  const query = useNotificationPreferencesQuery();
  const updatePreferences = useUpdateNotificationPreferences();
  const bindPreference = (name) => ({
    value: query.data[name],
    onChange: (isOn) => updatePreferences({ [name]: isOn }),
  });

  return (
    <QueryScreen query={query} header={<BackHeader title="Notification settings" />}>
      {() => (
        <>
          <Section title="In the app">
            <RowGroup>
              {IN_APP_PREFERENCES.filter(({ roles }) => roles.includes(role)).map(
                ({ name, icon, title }) => (
                  <SwitchRow key={name} icon={icon} title={title} {...bindPreference(name)} />
                ),
              )}
            </RowGroup>
            <Text variant="caption" color="textMuted">
              These show behind the bell when you open Cagework, not on your lock screen.
            </Text>
          </Section>
          {!isPlayer && (
            <Section title="By email">
              <RowGroup>
                <SwitchRow
                  icon="email-newsletter"
                  title="Weekly summary"
                  subtitle="Every Monday morning"
                  {...bindPreference('weeklyDigest')}
                />
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
