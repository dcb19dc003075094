import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useApi } from '../../api/ApiContext';
import { ApiError } from '../../api/ApiError';
import { createQueryClient } from '../../api/queryCache';
import { useApiWrite, useListQuery } from '../../api/queryHooks';
import { QUERY_ROOTS } from '../../api/queryRoots';
import { useServices } from '../../services/ServicesContext';
import { useAccountWrite } from '../account/queries';
import { refreshAccount } from '../auth/authActions';

/** @returns {{ data?: import('../../api/schema').Invite[] }} */
export function useInvitesQuery(options) {
  return useListQuery(QUERY_ROOTS.invites, '/invites', options);
}

export function useCreateInvite() {
  return useApiWrite([QUERY_ROOTS.invites], (api, invite) => api.post('/invites', invite));
}

export function useResendInvite() {
  return useApiWrite([QUERY_ROOTS.invites], (api, id) => api.post(`/invites/${id}/resend`));
}

export function useRevokeInvite() {
  return useApiWrite([QUERY_ROOTS.invites], (api, id) => api.delete(`/invites/${id}`));
}

export function usePreviewInvite() {
  const api = useApi();

  /** @returns {Promise<import('../../api/schema').InvitePreview>} */
  return (code) => api.post('/invites/preview', { code });
}

export function useInvitePreviewQuery(code) {
  return useUncachedInviteQuery(code, usePreviewInvite());
}

/** @returns {{ data?: import('../../api/schema').ReceivedInvite }} */
export function useReceivedInviteQuery(code) {
  const dispatch = useDispatch();
  const previewInvite = usePreviewInvite();

  return useUncachedInviteQuery(code, async () => {
    const { pendingInvites } = await dispatch(refreshAccount());
    const invite = pendingInvites.find((candidate) => candidate.code === code);
    if (invite) return invite;

    // The preview rejects an unknown, expired, revoked or used code.
    await previewInvite(code);
    throw new ApiError({
      status: 422,
      code: 'invite_email_mismatch',
      message: `invite ${code} is pending for another email`,
    });
  });
}

export function useAcceptInvite() {
  const { getTimeZone } = useServices();

  return useAccountWrite((api, acceptance) =>
    api.post('/invites/accept', { ...acceptance, timeZone: getTimeZone() }),
  );
}

/** Has a query client of its own, because the user may have no membership, and so no cache. */
function useUncachedInviteQuery(code, fetchInvite) {
  const [queryClient] = useState(createQueryClient);

  return useQuery({ queryKey: [code], queryFn: () => fetchInvite(code) }, queryClient);
}
