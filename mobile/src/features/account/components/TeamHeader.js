import { useState } from 'react';

import { TabHeader } from '../../../components/Header';
import { getFirstName, joinDetails } from '../../../utils/format';
import { ROLE_LABELS } from '../../roster/members';
import { useAccount, useMembership } from '../AccountContext';
import { ProfileSwitcherSheet } from './ProfileList';

/** A tab's header under the team's name, which opens the profile switcher if there is a choice. */
export function TeamHeader({ title, children }) {
  const { memberships, pendingInvites } = useAccount();
  const { team, role, isPlayer, displayName } = useMembership();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const hasChoice = memberships.length + pendingInvites.length > 1;
  const profileLabel = isPlayer ? getFirstName(displayName) : ROLE_LABELS[role];
  const subtitle = joinDetails(hasChoice && profileLabel, team.name);

  return (
    <>
      <TabHeader
        title={title}
        subtitle={subtitle}
        subtitleLabel={`${subtitle}, switch profile`}
        onPressSubtitle={hasChoice ? () => setIsSwitcherOpen(true) : undefined}
      >
        {children}
      </TabHeader>
      {isSwitcherOpen && <ProfileSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
