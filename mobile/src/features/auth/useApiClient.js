import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { createClient } from './authActions';
import { selectToken } from './authSlice';

/** Creates the client for the current token, acting as `membershipId` if there is one. */
export function useApiClient(membershipId) {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);

  return useMemo(
    () => dispatch(createClient(token, membershipId)),
    [dispatch, token, membershipId],
  );
}
