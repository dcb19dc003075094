import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ApiContext } from '../api/ApiContext';
import { getCacheKey } from '../api/queryCache';
import { AccountContext } from '../features/account/AccountContext';
import { selectAccount, selectCurrentMembership } from '../features/account/accountSlice';
import { useAccountRefresh } from '../features/account/queries';
import { restoreSignIn } from '../features/auth/authActions';
import { selectAuth } from '../features/auth/authSlice';
import { LaunchScreen } from '../features/auth/screens/LaunchScreen';
import { useApiClient } from '../features/auth/useApiClient';
import { useInviteLinks } from '../features/invites/inviteLinks';
import { SyncProvider } from '../sync/SyncProvider';
import { MembershipScope } from './MembershipScope';
import { getMemberScreens, PROFILE_PICKER_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const dispatch = useDispatch();
  const { isRestored, token } = useSelector(selectAuth);
  const api = useApiClient();

  useEffect(() => {
    dispatch(restoreSignIn());
  }, [dispatch]);
  useInviteLinks();

  if (!isRestored) return <LaunchScreen />;
  return (
    <ApiContext value={api}>
      {token ? <SignedInNavigator key={token} /> : <StackNavigator screens={SIGNED_OUT_SCREENS} />}
    </ApiContext>
  );
}

function SignedInNavigator() {
  const account = useSelector(selectAccount);
  const membership = useSelector(selectCurrentMembership);
  const { error, refresh } = useAccountRefresh();

  if (!account) return <LaunchScreen error={error} onRetry={refresh} />;
  return (
    <AccountContext value={account}>
      <SyncProvider>
        {membership ? (
          <MembershipScope key={getCacheKey(membership)} membership={membership}>
            <StackNavigator screens={getMemberScreens(membership.role)} />
          </MembershipScope>
        ) : (
          <StackNavigator screens={PROFILE_PICKER_SCREENS} />
        )}
      </SyncProvider>
    </AccountContext>
  );
}
