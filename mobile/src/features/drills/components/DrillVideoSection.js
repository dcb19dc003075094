import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDialog } from '../../../components/Dialog';
import { ProgressBar } from '../../../components/ProgressBar';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius } from '../../../theme/tokens';
import { MediaGrid } from '../../media/components/MediaGrid';
import { MediaThumbnail } from '../../media/components/MediaThumbnail';
import { useDeleteDrillVideo, useUploadDrillVideo } from '../queries';

export function DrillVideoSection({ drill, isEditable }) {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const uploadVideo = useUploadDrillVideo(drill.id);
  const deleteVideo = useDeleteDrillVideo(drill.id);
  const [uploadFraction, setUploadFraction] = useState(null);

  async function addVideo([file]) {
    setUploadFraction(0);
    try {
      await uploadVideo(file, setUploadFraction);
    } finally {
      setUploadFraction(null);
    }
  }

  function confirmRemoval() {
    showDialog({
      title: 'Remove this video?',
      message: `${drill.name} will have no reference video.`,
      confirmTitle: 'Remove video',
      onConfirm: deleteVideo,
    });
  }

  if (!drill.video && !isEditable) return null;
  return (
    <Section
      title="Reference video"
      action={
        drill.video &&
        isEditable && <TextButton title="Remove" color="danger" onPress={confirmRemoval} />
      }
    >
      {drill.video && (
        <Touchable
          label="Play the reference video"
          onPress={() =>
            navigation.navigate('MediaViewer', { title: drill.name, media: [drill.video] })
          }
        >
          <MediaThumbnail item={drill.video} style={styles.poster} />
        </Touchable>
      )}
      {uploadFraction !== null && (
        <Card>
          <Text variant="chip">Uploading · {Math.round(uploadFraction * 100)}%</Text>
          <ProgressBar fraction={uploadFraction} />
        </Card>
      )}
      {!drill.video && (
        <MediaGrid
          items={[]}
          remainingCount={uploadFraction === null ? 1 : 0}
          isVideoOnly
          onAdd={addVideo}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  poster: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
});
