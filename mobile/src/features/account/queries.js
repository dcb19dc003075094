import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { discardWrites } from '../../sync/queueActions';
import { selectUserWrites } from '../../sync/syncQueueSlice';
import { useForegroundEffect } from '../../utils/useForegroundEffect';
import { clearSignIn, refreshAccount } from '../auth/authActions';

/** Refreshes the account on mount and in the foreground. `error` is that of the last attempt. */
export function useAccountRefresh() {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);
  const refresh = useCallback(
    () => dispatch(refreshAccount()).then(() => setError(null), setError),
    [dispatch],
  );

  useEffect(() => {
    refresh();
  }, [refresh]);
  useForegroundEffect(refresh);

  return { error, refresh };
}

/** Like `useApiWrite`, for a request that changes what `GET /me` answers. */
export function useAccountWrite(sendRequest) {
  const api = useApi();
  const dispatch = useDispatch();

  return async (...args) => {
    const result = await sendRequest(api, ...args);
    // The write has succeeded even if this read fails; the next connection repeats the read.
    await dispatch(refreshAccount()).catch(() => {});
    return result;
  };
}

export function useSetPassword() {
  return useAccountWrite((api, passwords) => api.put('/me/password', passwords));
}

export function useSignOutEverywhere() {
  const api = useApi();
  const dispatch = useDispatch();

  return async () => {
    await api.delete('/auth/tokens');
    await dispatch(clearSignIn());
  };
}

export function useDeleteAccount() {
  const api = useApi();
  const dispatch = useDispatch();
  const writes = useSelector(selectUserWrites);

  return async (keptPlayerIds) => {
    await api.delete('/me', { params: { keepPlayerIds: keptPlayerIds.join(',') } });
    await Promise.all([dispatch(discardWrites(writes)), dispatch(clearSignIn())]);
  };
}
