import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { useMediaSources } from '../mediaFiles';

export function MediaThumbnail({ item, extraCount = 0, style }) {
  const styles = useStyles();
  const { thumbnailSource } = useMediaSources(item);

  return (
    <View style={[styles.frame, style]}>
      {item.kind === 'photo' && <Icon name="image-outline" color="textMuted" />}
      {thumbnailSource && (
        <Image
          source={thumbnailSource}
          recyclingKey={item.id}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'video' && (
        <View style={styles.playMark}>
          <Icon name="play" size={20} color="mediaBackground" />
        </View>
      )}
      {extraCount > 0 && (
        <View style={styles.extraCount}>
          <Text variant="badge" color="onMedia" maxFontSizeMultiplier={1}>
            +{extraCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  playMark: { padding: 6, borderRadius: radius.round, backgroundColor: colors.onMedia },
  extraCount: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.backdrop,
  },
}));
