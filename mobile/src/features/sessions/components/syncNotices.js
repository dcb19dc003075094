import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { describeError } from '../../../api/errorMessages';
import { TextButton } from '../../../components/Button';
import { useDialog } from '../../../components/Dialog';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { selectUploadFraction } from '../../../store/connectivitySlice';
import { discardWrite, isFieldWrite, retryUpload } from '../../../sync/queueActions';
import { formatCount } from '../../../utils/format';

const SUBJECTS_BY_WRITE_TYPE = {
  createSession: 'This session wasn’t saved',
  updateSession: 'Your changes weren’t saved',
  deleteSession: 'This session wasn’t deleted',
  setHighFive: 'Your high-five wasn’t saved',
  deleteMedia: 'That photo or video wasn’t removed',
};

/** The uploads that are under way, and the writes that need a decision. */
export function SessionSyncNotices({ session }) {
  const writes = session.pendingWrites ?? [];
  const uploads = writes.filter(
    ({ type, status }) => type === 'uploadMedia' && status === 'pending',
  );

  return (
    <>
      {uploads.length > 0 && <UploadStatus uploads={uploads} />}
      {writes
        .filter(({ status }) => status !== 'pending')
        .map((write) => (
          <WriteProblemNotice key={write.id} write={write} />
        ))}
    </>
  );
}

function UploadStatus({ uploads }) {
  const fraction = useSelector((state) => selectUploadFraction(state, uploads[0].body.id));
  const subject = formatCount(uploads.length, uploads.length === 1 ? uploads[0].body.kind : 'file');

  return (
    <Column gap={6}>
      <Row gap={6}>
        <Icon name="cloud-upload-outline" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted">
          {fraction === null
            ? `${subject} waiting to upload`
            : `Uploading ${subject} · ${Math.round(fraction * 100)}%`}
        </Text>
      </Row>
      {fraction !== null && <ProgressBar fraction={fraction} />}
    </Column>
  );
}

export function WriteProblemNotice({ write }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const isRejected = write.status === 'rejected';
  const title = SUBJECTS_BY_WRITE_TYPE[write.type] ?? `Your ${write.body.kind} didn’t upload`;

  function confirmDiscard() {
    showDialog({
      title: 'Discard it?',
      message: `${title}. Discarding removes the copy that Cagework keeps on this phone.`,
      confirmTitle: 'Discard for good',
      onConfirm: () => dispatch(discardWrite(write)),
    });
  }

  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={isRejected && describeError({ code: write.errorCode })}
    >
      <Row gap={16}>
        <TextButton title="Discard" color="danger" onPress={confirmDiscard} />
        {isFieldWrite(write) && (
          <TextButton
            title="Edit"
            color="danger"
            onPress={() => navigation.navigate('EditSession', { sessionId: write.sessionId })}
          />
        )}
        {write.type === 'uploadMedia' && (
          <TextButton title="Retry" color="danger" onPress={() => dispatch(retryUpload(write))} />
        )}
      </Row>
    </Notice>
  );
}
