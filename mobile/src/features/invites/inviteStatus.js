import { formatShortDate } from '../../utils/dates';

/** Returns the badge of an invite: what a coach most needs to know about it. */
export function describeInviteStatus({ status, deliveryStatus }) {
  if (status === 'expired')
    return { title: 'Expired', tone: 'warning', message: 'Send it again to give them a new code.' };
  if (deliveryStatus === 'failed')
    return {
      title: 'Not delivered',
      tone: 'danger',
      message:
        'Their mail server refused this address. Check its spelling, and invite the right one.',
    };
  if (deliveryStatus === 'retrying')
    return {
      title: 'Email delayed',
      tone: 'warning',
      message: 'We’re still trying to send it. You can share the code meanwhile.',
    };
  return { title: deliveryStatus === 'sent' ? 'Sent' : 'Sending', tone: 'neutral' };
}

export function describeInviteExpiry({ status, expiresAt }) {
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatShortDate(expiresAt)}`;
}
