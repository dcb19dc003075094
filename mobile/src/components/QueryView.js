import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { describeError } from '../api/errorMessages';
import { selectIsDisconnected } from '../store/connectivitySlice';
import { TextButton } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/**
 * Renders `children(data)`, or the query's loading or error state. Cached data stays through a
 * failure, unless the server has said that it is gone or not allowed.
 */
export function QueryView({ query, skeletonShapes, children }) {
  if (query.error?.isRejection) return <RejectionState error={query.error} />;
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton shapes={skeletonShapes} />;
}

export function ErrorState({ error, onRetry }) {
  const isOffline = error.code === 'network';

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={describeError(error)}
      action={{ title: 'Try again', onPress: onRetry }}
    />
  );
}

export function RejectionState({ error }) {
  const navigation = useNavigation();
  const isDenied = error.code === 'access_denied';

  return (
    <EmptyState
      icon={isDenied ? 'lock-outline' : 'magnify'}
      title={isDenied ? 'Access denied' : 'Not here anymore'}
      message={
        isDenied
          ? 'Your profile can’t open this. Parents see details only for their own players.'
          : describeError(error)
      }
      action={navigation.canGoBack() && { title: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

/** Says why cached content may be out of date: no connection, or a refresh of `query` that failed. */
export function StaleDataNotice({ query, offlineMessage = 'Showing what’s saved on this phone' }) {
  const isDisconnected = useSelector(selectIsDisconnected);

  if (query.data === undefined || query.error?.isRejection) return null;
  if (isDisconnected)
    return <Notice icon="cloud-off-outline" title="Offline" message={offlineMessage} />;
  if (!query.error) return null;
  return (
    <Notice icon="alert-circle-outline" title="Couldn’t refresh">
      <TextButton title="Try again" onPress={query.refetch} />
    </Notice>
  );
}
