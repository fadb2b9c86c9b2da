import {mdiClose} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {useServices} from '@/hooks/useServices';

interface PhotoThumbnailProps {
  path: string;
  /** Counted from 1. */
  number: number;
  onRemove: () => void;
}

export default function PhotoThumbnail({
  path,
  number,
  onRemove,
}: PhotoThumbnailProps) {
  const {t} = useTranslation();
  const {photos} = useServices();

  return (
    <View className="aspect-square max-w-[32%] flex-1 overflow-hidden rounded-control bg-surface-muted">
      <Image
        accessible
        aria-label={t('report.photos.label', {number})}
        source={{uri: photos.getPhotoUri(path)}}
        className="flex-1"
      />
      <Touchable
        aria-label={t('report.photos.remove', {number})}
        className="absolute right-0 top-0 items-center rounded-full"
        onPress={onRemove}>
        <View className="rounded-full bg-content p-1">
          <Icon path={mdiClose} size={20} color="surface" />
        </View>
      </Touchable>
    </View>
  );
}
