import { memo } from 'react';

import { MilestoneCard, PersonalBestCard } from './achievementCards';
import { SessionCard } from './SessionCard';

/** @type {import('react').FC<{ item: import('../../../api/schema').FeedItem }>} */
export const FeedCard = memo(function FeedCard({ item }) {
  if (item.kind === 'pb')
    return <PersonalBestCard session={item.session} best={item.personalBest} />;
  if (item.kind === 'milestone')
    return <MilestoneCard session={item.session} milestone={item.milestone} />;
  return <SessionCard session={item.session} />;
});
