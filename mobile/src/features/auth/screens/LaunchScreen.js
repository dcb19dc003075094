import { useDispatch } from 'react-redux';

import { LogoMark } from '../../../components/artwork';
import { TextButton } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorState } from '../../../components/QueryView';
import { ScrollScreen } from '../../../components/Screen';
import { signOut } from '../authActions';

/** Shown until the token and the account have loaded. */
export function LaunchScreen({ error, onRetry }) {
  const dispatch = useDispatch();

  if (error) {
    return (
      <ScrollScreen>
        <ErrorState error={error} onRetry={onRetry} />
        <TextButton title="Sign out" color="textMuted" onPress={() => dispatch(signOut())} />
      </ScrollScreen>
    );
  }
  return (
    <Column fill align="center" justify="center" accessible role="progressbar" aria-label="Loading">
      <LogoMark size={96} />
    </Column>
  );
}
