import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useStackNavigation} from '@/navigation/useStackNavigation';

import Photo from './Photo';
import Touchable from './Touchable';

const THUMBNAIL_SIZE = {width: 224, height: 168};

/** A scrolling row of photos that open full screen. It sets its own side margins. */
export default function PhotoStrip({uris}: {uris: string[]}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (uris.length === 0) {
    return null;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-2 px-5 py-2">
      {uris.map((uri, index) => {
        const label = t('detail.photoPosition', {
          position: index + 1,
          total: uris.length,
        });
        return (
          <Touchable
            key={uri}
            aria-label={label}
            className="overflow-hidden rounded-card bg-surface-muted"
            onPress={() =>
              navigation.navigate('PhotoViewer', {uris, initialIndex: index})
            }>
            <Photo
              uri={uri}
              label={label}
              resizeMode="cover"
              {...THUMBNAIL_SIZE}
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
