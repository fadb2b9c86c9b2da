import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {Gallery, type GalleryRefType} from 'react-native-zoom-toolkit';

import IconButton from '@/components/IconButton';
import Photo from '@/components/Photo';
import ScreenFrame from '@/components/ScreenFrame';
import ThemeScope from '@/components/ThemeScope';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {StackScreenProps} from '@/navigation/params';

export default function PhotoViewerScreen({
  route,
}: StackScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation();
  const {uris, initialIndex} = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [{width, height}, setSize] = useState({width: 0, height: 0});

  const getLabel = useCallback(
    (photoIndex: number) =>
      t('detail.photoPosition', {position: photoIndex + 1, total: uris.length}),
    [t, uris.length],
  );
  useAnnouncement(getLabel(index));

  const renderPhoto = useCallback(
    (uri: string, photoIndex: number) => (
      <Photo
        uri={uri}
        label={getLabel(photoIndex)}
        resizeMode="contain"
        width={width}
        height={height}
      />
    ),
    [getLabel, width, height],
  );

  function movePhoto(offset: number) {
    const nextIndex = (index + offset + uris.length) % uris.length;
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  const pagingButtons = (
    <>
      <IconButton
        label={t('detail.previousPhoto')}
        icon={mdiChevronLeft}
        onPress={() => movePhoto(-1)}
      />
      <IconButton
        label={t('detail.nextPhoto')}
        icon={mdiChevronRight}
        onPress={() => movePhoto(1)}
      />
    </>
  );

  return (
    <ThemeScope name="dark">
      <StatusBar barStyle="light-content" />
      <ScreenFrame
        title={getLabel(index)}
        actions={uris.length > 1 ? pagingButtons : null}>
        <View
          className="flex-1"
          onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
          <Gallery
            ref={galleryRef}
            data={uris}
            initialIndex={initialIndex}
            renderItem={renderPhoto}
            onIndexChange={setIndex}
          />
        </View>
      </ScreenFrame>
    </ThemeScope>
  );
}
