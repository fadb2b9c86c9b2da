import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import Text from '@/components/Text';
import {CANVAS_SIZE, LOGO_PATH, VISIBLE_SIZE} from '@/constant/logo';
import {useTheme} from '@/hooks/useTheme';

import {version} from '../../../../package.json';

const INSET = (CANVAS_SIZE - VISIBLE_SIZE) / 2;
const VIEW_BOX = [INSET, INSET, VISIBLE_SIZE, VISIBLE_SIZE].join(' ');

export default function VersionSection() {
  const {t} = useTranslation();
  const {palette} = useTheme();

  return (
    <View className="items-center px-5 pb-6 pt-3">
      <View aria-hidden className="mb-3 rounded-card bg-brand">
        <Svg width={VISIBLE_SIZE} height={VISIBLE_SIZE} viewBox={VIEW_BOX}>
          <Path d={LOGO_PATH} fill={palette['on-brand']} fillRule="evenodd" />
        </Svg>
      </View>
      <Text variant="title">{t('common.appName')}</Text>
      <Text color="content-muted">{t('me.about.version', {version})}</Text>
    </View>
  );
}
