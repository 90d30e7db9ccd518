import clamp from "lodash/clamp";
import { useRef, useState } from "react";
import { FlatList, useWindowDimensions } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Overlay } from "@/components/overlay/Overlay";
import type { AttachmentFile } from "@/domain/attachment";

import { ExportButtons } from "./ExportButtons";
import { useScreenBlur } from "./useScreenBlur";
import { ViewerFrame } from "./ViewerFrame";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoPagerProps {
  photos: AttachmentFile[];
  initialIndex: number;
  onClose: () => void;
}

interface PhotoViewerProps extends Omit<PhotoPagerProps, "initialIndex"> {
  /** The photo to open at. The viewer is closed while this names none of `photos`. */
  photoId: string | null;
}

export function PhotoViewer({ photos, photoId, onClose }: PhotoViewerProps) {
  const initialIndex = photos.findIndex((photo) => photo.id === photoId);
  if (initialIndex < 0) return null;

  return <PhotoOverlay photos={photos} initialIndex={initialIndex} onClose={onClose} />;
}

function PhotoOverlay(pagerProps: PhotoPagerProps) {
  useScreenBlur(pagerProps.onClose);

  return (
    <Overlay visible onClose={pagerProps.onClose}>
      <PhotoPager {...pagerProps} />
    </Overlay>
  );
}

function PhotoPager({ photos, initialIndex, onClose }: PhotoPagerProps) {
  const { width, height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlatList<AttachmentFile>>(null);
  const [height, setHeight] = useState(windowHeight);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[index];
  const lastIndex = photos.length - 1;

  function showPhoto(nextIndex: number): void {
    setIsZoomed(false);
    setIndex(nextIndex);
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
  }

  return (
    <ViewerFrame
      title={lastIndex > 0 ? `Photo ${index + 1} of ${photos.length}` : "Photo"}
      onClose={onClose}
      headerActions={
        lastIndex > 0 && (
          <>
            <IconButton
              isRepeatable
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              isRepeatable
              icon="chevron-forward"
              label="Next photo"
              disabled={index >= lastIndex}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )
      }
      footer={currentPhoto && <ExportButtons file={currentPhoto} />}
    >
      <FlatList
        ref={listRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isZoomed}
        data={photos}
        initialScrollIndex={initialIndex}
        // A page is decoded at full size, so only the adjacent ones stay mounted.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, pageIndex) => ({
          index: pageIndex,
          length: width,
          offset: width * pageIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          setIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
        }
        renderItem={({ item }) => (
          <ZoomablePhoto
            photo={item}
            size={{ width, height }}
            isZoomed={isZoomed && item === currentPhoto}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </ViewerFrame>
  );
}
