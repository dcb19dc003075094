import { useState } from 'react';
import { View } from 'react-native';

import { describeError } from '../../../api/errorMessages';
import { TextButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../components/useAction';
import { useServices } from '../../../services/ServicesContext';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius, sizes } from '../../../theme/tokens';
import { findMediaProblem } from '../mediaFiles';
import { MediaThumbnail } from './MediaThumbnail';

/** Thumbnails, and while `remainingCount` is above zero, the tiles that add more. */
export function MediaGrid({ items, remainingCount, isVideoOnly, onAdd, onOpen, onRemove }) {
  const styles = useStyles();
  const { mediaPicker, links } = useServices();
  const [problemCode, setProblemCode] = useState(null);

  async function addFiles(pickFiles, deniedCode) {
    setProblemCode(null);
    const { status, files = [] } = await pickFiles();
    const validFiles = files.filter((file) => !findMediaProblem(file));
    const statusCode = { denied: deniedCode, unavailable: 'picker_unavailable' }[status];
    const countCode = validFiles.length > remainingCount && 'media_limit_reached';
    setProblemCode([statusCode, ...files.map(findMediaProblem), countCode].find(Boolean));
    if (validFiles.length > 0) await onAdd(validFiles.slice(0, remainingCount));
  }

  const { runAction: pickAndAdd } = useAction(addFiles, (error) =>
    setProblemCode(error.code ?? 'unknown'),
  );
  const capture = (kind) => pickAndAdd(() => mediaPicker.capture({ kind }), 'camera_denied');
  const pickFromLibrary = () =>
    pickAndAdd(
      () =>
        mediaPicker.pickFromLibrary({ kind: isVideoOnly ? 'video' : 'any', limit: remainingCount }),
      'library_denied',
    );

  return (
    <Column gap={12}>
      {items.length > 0 && (
        <Row gap={10} wrap>
          {items.map((item, index) => {
            const isFullWidth = index === 0 && items.length % 2 === 1;
            const largeStyle = isFullWidth ? styles.fullWidthThumbnail : styles.halfWidthThumbnail;
            const thumbnail = (
              <MediaThumbnail item={item} style={onOpen ? largeStyle : styles.smallThumbnail} />
            );
            return (
              <View
                key={item.id ?? index}
                style={onOpen && { flexGrow: 1, flexBasis: isFullWidth ? '100%' : '40%' }}
              >
                {onOpen ? (
                  <Touchable label={`Open ${item.kind} ${index + 1}`} onPress={() => onOpen(index)}>
                    {thumbnail}
                  </Touchable>
                ) : (
                  thumbnail
                )}
                {onRemove && (
                  <Touchable
                    label={`Remove ${item.kind} ${index + 1}`}
                    onPress={() => onRemove(item)}
                    style={styles.removeTarget}
                  >
                    <View style={styles.removeMark}>
                      <Icon name="close" size={14} color="background" />
                    </View>
                  </Touchable>
                )}
              </View>
            );
          })}
        </Row>
      )}
      {remainingCount > 0 && (
        <Row gap={10} align="stretch">
          {!isVideoOnly && (
            <AddTile
              icon="camera-outline"
              title="Photo"
              label="Take a photo"
              onPress={() => capture('photo')}
            />
          )}
          <AddTile
            icon="video-outline"
            title="Video"
            label="Record a video"
            onPress={() => capture('video')}
          />
          <AddTile
            icon="image-outline"
            title="Library"
            label="Choose from library"
            onPress={pickFromLibrary}
          />
        </Row>
      )}
      {problemCode && (
        <Notice tone="warning" icon="alert-outline" title={describeError({ code: problemCode })}>
          {['camera_denied', 'library_denied'].includes(problemCode) && (
            <TextButton
              title="Open Settings"
              color="warning"
              onPress={() => links.openSettings()}
            />
          )}
        </Notice>
      )}
    </Column>
  );
}

function AddTile({ icon, title, label, onPress }) {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={styles.addTile}>
      <Icon name={icon} size={24} color="textMuted" />
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  smallThumbnail: { width: 80, height: 80 },
  halfWidthThumbnail: { height: 130 },
  fullWidthThumbnail: { height: 200 },
  addTile: {
    flex: 1,
    paddingVertical: 10,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  removeTarget: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 5,
    alignItems: 'flex-end',
  },
  removeMark: { padding: 4, borderRadius: radius.round, backgroundColor: colors.text },
}));
