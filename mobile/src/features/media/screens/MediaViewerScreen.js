import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { joinDetails } from '../../../utils/format';
import { useMembership } from '../../account/AccountContext';
import { MediaThumbnail } from '../components/MediaThumbnail';
import { VideoPlayback } from '../components/VideoPlayback';
import { ZoomablePhoto } from '../components/ZoomablePhoto';

export function MediaViewerScreen({ route }) {
  const { title, media, session, initialIndex = 0, initialPositionSec } = route.params;
  const { canViewPrivateData } = useMembership();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageHeight, setPageHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasFeedback = session && canViewPrivateData(session.playerId);

  /** Only the current page has a player, because a phone has few video decoders. */
  function renderMedia(item, index) {
    if (item.kind === 'photo')
      return <ZoomablePhoto item={item} isZoomed={isZoomed} onZoomChange={setIsZoomed} />;
    if (index !== currentIndex) return <MediaThumbnail item={item} style={styles.poster} />;
    return (
      <VideoPlayback
        item={item}
        feedbackSession={hasFeedback && item.url ? session : undefined}
        initialPositionSec={index === initialIndex ? initialPositionSec : undefined}
      />
    );
  }

  return (
    <ThemeProvider mode="dark">
      <Screen
        header={
          <BackHeader
            title={title}
            subtitle={joinDetails(
              session?.playerName,
              media.length > 1 && `${currentIndex + 1} of ${media.length}`,
            )}
          />
        }
      >
        <FlatList
          horizontal
          pagingEnabled
          data={media}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <Column
              justify="center"
              style={{ width, height: pageHeight, paddingBottom: insets.bottom + 12 }}
            >
              {renderMedia(item, index)}
            </Column>
          )}
        />
      </Screen>
    </ThemeProvider>
  );
}

// A swipe scrubs or turns the page, and must not also close the screen.
MediaViewerScreen.screenOptions = { gestureEnabled: false };

const styles = StyleSheet.create({
  poster: { width: '100%', aspectRatio: 16 / 9, borderRadius: 0 },
});
