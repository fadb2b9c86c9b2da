import {mdiImageOffOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import Icon from './Icon';
import Text from './Text';

interface PhotoProps {
  uri: string;
  label: string;
  width: number;
  height: number;
  resizeMode: 'cover' | 'contain';
}

/** An image that explains itself when it cannot load. */
export default function Photo({uri, label, resizeMode, ...size}: PhotoProps) {
  const {t} = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <View className="items-center justify-center gap-1 p-3" style={size}>
      <Icon path={mdiImageOffOutline} size={32} color="content-muted" />
      <Text variant="caption" color="content-muted" className="text-center">
        {t('detail.photoUnavailable')}
      </Text>
    </View>
  ) : (
    <Image
      accessible
      aria-label={label}
      accessibilityIgnoresInvertColors
      source={{uri}}
      resizeMode={resizeMode}
      style={size}
      onError={() => setHasFailed(true)}
    />
  );
}
