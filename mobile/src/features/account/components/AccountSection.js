import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatCount } from '../../../utils/format';
import { useAccount } from '../AccountContext';
import { useSignOutEverywhere } from '../queries';
import { useConfirmedSignOut, useUnsentWorkWarning } from '../useConfirmedSignOut';
import { ProfileSwitcherSheet } from './ProfileList';

export function AccountSection() {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const { user, pendingInvites } = useAccount();
  const confirmSignOut = useConfirmedSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const unsentWarning = useUnsentWorkWarning();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const isOwner = !user.isPairedDevice;

  function confirmSignOutEverywhere() {
    showDialog({
      title: 'Sign out everywhere?',
      message: `This signs out every device, including paired ones and this phone. ${unsentWarning}`,
      confirmTitle: 'Sign out all devices',
      onConfirm: signOutEverywhere,
    });
  }

  return (
    <Section title="Account">
      <RowGroup>
        {isOwner && (
          <ListRow
            icon="account-switch-outline"
            title="Switch profile"
            subtitle={
              pendingInvites.length > 0
                ? `${formatCount(pendingInvites.length, 'invite')} waiting`
                : 'Or join another team'
            }
            onPress={() => setIsSwitcherOpen(true)}
          />
        )}
        {isOwner && (
          <ListRow
            icon="lock-outline"
            title={user.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('Password')}
          />
        )}
        <ListRow icon="logout" title="Sign out" trailing={null} onPress={confirmSignOut} />
        {isOwner && (
          <ListRow
            icon="cellphone-off"
            title="Sign out everywhere"
            trailing={null}
            onPress={confirmSignOutEverywhere}
          />
        )}
        {isOwner && (
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
      {isSwitcherOpen && <ProfileSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </Section>
  );
}
