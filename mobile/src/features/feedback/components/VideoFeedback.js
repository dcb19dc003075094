import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme/tokens';
import { formatVideoTime } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { FeedbackSheet } from './FeedbackSheet';

/** The comments under a playing video, and for a coach, the button that adds one at `moment`. */
export function VideoFeedback({ session, comments, moment, onSeek }) {
  const { isCoach } = useMembership();
  const [isWriting, setIsWriting] = useState(false);

  function startWriting() {
    onSeek(moment.positionSec);
    setIsWriting(true);
  }

  return (
    <>
      {comments.length > 0 && (
        <ScrollView style={styles.comments}>
          {comments.map((comment) => (
            <TimedComment
              key={comment.id}
              comment={comment}
              onPress={() => onSeek(comment.positionSec)}
            />
          ))}
        </ScrollView>
      )}
      {isCoach && !session.isFormerPlayer && (
        <Button
          title="Add feedback at this moment"
          icon="comment-text-outline"
          variant="secondary"
          onPress={startWriting}
        />
      )}
      {isWriting && (
        <FeedbackSheet session={session} moment={moment} onClose={() => setIsWriting(false)} />
      )}
    </>
  );
}

export function TimedComment({ comment, onPress }) {
  const time = formatVideoTime(comment.positionSec);

  return (
    <Touchable label={`At ${time}: ${comment.body}`} onPress={onPress}>
      <Row gap={10} style={styles.comment}>
        <Badge title={time} icon="play" tone="accent" />
        <Text fill>{comment.body}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  comments: { maxHeight: 124 },
  comment: { minHeight: sizes.touchTarget, paddingVertical: 4 },
});
