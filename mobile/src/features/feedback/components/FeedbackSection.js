import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button, TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { FieldButton } from '../../../components/form/TextField';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../utils/clock';
import { formatTimeAgo } from '../../../utils/dates';
import { useMembership } from '../../account/AccountContext';
import { useDeleteFeedback, useFeedbackQuery } from '../queries';
import { FeedbackSheet } from './FeedbackSheet';
import { TimedComment } from './VideoFeedback';

export function FeedbackSection({ session }) {
  const { isCoach } = useMembership();
  const { data: comments = [], error, refetch } = useFeedbackQuery(session.id);
  const [isWriting, setIsWriting] = useState(false);
  const canWrite = isCoach && !session.isFormerPlayer;

  if (comments.length === 0 && !canWrite && !error) return null;
  return (
    <Section title="Coach feedback">
      {error && comments.length === 0 && (
        <Notice icon="alert-circle-outline" title="Feedback didn’t load">
          <TextButton title="Try again" onPress={refetch} />
        </Notice>
      )}
      {comments.map((comment) => (
        <CommentCard key={comment.id} session={session} comment={comment} />
      ))}
      {canWrite && (
        <Button
          title="Add feedback"
          icon="comment-text-outline"
          variant="secondary"
          onPress={() => setIsWriting(true)}
        />
      )}
      {isWriting && <FeedbackSheet session={session} onClose={() => setIsWriting(false)} />}
    </Section>
  );
}

function CommentCard({ session, comment }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const now = useNow();
  const { id, isAdmin } = useMembership();
  const deleteFeedback = useDeleteFeedback();
  const videoIndex = session.media.findIndex((item) => item.id === comment.mediaId);

  function openMoment() {
    navigation.navigate('MediaViewer', {
      title: session.drillName,
      media: session.media,
      session,
      initialIndex: videoIndex,
      initialPositionSec: comment.positionSec,
    });
  }

  function confirmDeletion() {
    showDialog({
      title: 'Delete this feedback?',
      message: 'The player and their parents will no longer see it.',
      confirmTitle: 'Delete',
      onConfirm: () => deleteFeedback(comment.id),
    });
  }

  return (
    <Card gap={0} style={styles.card}>
      <ListRow
        leading={<Avatar name={comment.authorName} />}
        title={comment.authorName}
        subtitle={formatTimeAgo(comment.createdAt, now)}
        trailing={
          (isAdmin || comment.authorId === id) && (
            <FieldButton
              icon="trash-can-outline"
              label="Delete feedback"
              onPress={confirmDeletion}
            />
          )
        }
      />
      {videoIndex === -1 ? (
        <Text selectable>{comment.body}</Text>
      ) : (
        <TimedComment comment={comment} onPress={openMoment} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4 } });
