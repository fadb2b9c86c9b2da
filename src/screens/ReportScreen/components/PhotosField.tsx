import {mdiCameraOutline, mdiImageOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Button from '@/components/Button';

import {useFormPhotos} from '../hooks/useFormPhotos';
import {PHOTO_LIMITS} from '../photoRules';
import FormField from './FormField';
import PhotoThumbnail from './PhotoThumbnail';

const PHOTO_SOURCES = [
  {source: 'camera', icon: mdiCameraOutline},
  {source: 'library', icon: mdiImageOutline},
] as const;

export default function PhotosField() {
  const {t} = useTranslation();
  const {paths, error, addPhotos, removePhoto} = useFormPhotos();

  return (
    <FormField
      label={t('report.field.photoUris')}
      hint={t('report.photos.hint', PHOTO_LIMITS)}
      error={error}>
      {paths.length > 0 ? (
        <View className="flex-row gap-2">
          {paths.map((path, index) => (
            <PhotoThumbnail
              key={path}
              path={path}
              number={index + 1}
              onRemove={() => removePhoto(path)}
            />
          ))}
        </View>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {PHOTO_SOURCES.map(({source, icon}) => (
          <Button
            key={source}
            variant="neutral"
            className="shrink grow px-3"
            icon={icon}
            label={t(`report.photos.${source}`)}
            onPress={() => addPhotos(source)}
          />
        ))}
      </View>
    </FormField>
  );
}
