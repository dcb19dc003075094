import { RowGroup } from '../../../components/Card';
import { BackHeader } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';

const TOPICS = [
  {
    icon: 'view-agenda-outline',
    title: 'Feed and leaderboard',
    subtitle:
      'Everyone on the team sees names, drills, reps, results and small previews of photos and videos.',
  },
  {
    icon: 'image-multiple-outline',
    title: 'Notes, full photos and videos, charts',
    subtitle: 'Coaches, teammates and the player’s own parents.',
  },
  {
    icon: 'arm-flex-outline',
    title: 'Arm care, age, plan progress and coach feedback',
    subtitle: 'Only the player, their own parents and the coaches.',
  },
  { icon: 'email-outline', title: 'Your email address', subtitle: 'Only you and the coaches.' },
  {
    icon: 'message-off-outline',
    title: 'No private messages',
    subtitle: 'Whatever a coach writes to a player, the parents and other coaches can read too.',
  },
  {
    icon: 'map-marker-off-outline',
    title: 'No locations',
    subtitle: 'Cagework removes the location from every photo and video.',
  },
];

export function PrivacyScreen() {
  return (
    <ScrollScreen header={<BackHeader title="Who can see my data" />}>
      <Notice
        tone="accent"
        icon="shield-lock-outline"
        title="Only your team"
        message="There are no public profiles, no ads and no tracking."
      />
      <RowGroup>
        {TOPICS.map((topic) => (
          <ListRow key={topic.title} {...topic} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        You can export your sessions or delete your account under Me. A family can also ask the
        team’s admin to erase a player’s data.
      </Text>
    </ScrollScreen>
  );
}
