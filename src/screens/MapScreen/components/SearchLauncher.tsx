import {mdiMagnify, mdiMicrophone} from '@mdi/js';
import {memo, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constant/theme';
import {useStackNavigation} from '@/navigation/useStackNavigation';

interface SearchLauncherProps {
  ref: RefObject<View | null>;
  placeName: string | undefined;
}

/** Looks like a search field, and opens the Search screen. */
function SearchLauncher({ref, placeName}: SearchLauncherProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View
      className="flex-1 flex-row items-center rounded-card border border-divider bg-surface pr-1"
      style={FLOATING_SHADOW}>
      <Touchable
        ref={ref}
        aria-label={t('search.label')}
        className="min-h-[54px] flex-1 flex-row items-center gap-2 rounded-card pl-3"
        onPress={() => navigation.navigate('Search')}>
        <Icon path={mdiMagnify} />
        <Text
          className="flex-1"
          color={placeName ? 'content' : 'content-muted'}
          numberOfLines={1}>
          {placeName ?? t('search.placeholder')}
        </Text>
      </Touchable>
      <IconButton
        label={t('search.dictation.start')}
        icon={mdiMicrophone}
        onPress={() => navigation.navigate('Search', {startsDictation: true})}
      />
    </View>
  );
}

export default memo(SearchLauncher);
