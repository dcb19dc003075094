import { describeError } from '../../../api/errorMessages';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useInvitePreviewQuery } from '../queries';

export function InvitePreviewNotice({ code }) {
  const { data: invite, error } = useInvitePreviewQuery(code);

  if (error) return <ErrorNotice message={describeError(error)} />;
  if (!invite) return <Skeleton shapes={['row']} />;
  return (
    <Notice
      tone="accent"
      icon="email-open-outline"
      title={`Join ${invite.teamName} as ${invite.role}`}
      message="Sign in with the email that got the invite."
    />
  );
}
