import {mdiNavigationVariant, mdiShareVariantOutline} from '@mdi/js';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import Button from '@/components/Button';
import FavoriteButton from '@/components/FavoriteButton';
import IconButton from '@/components/IconButton';
import ScreenFrame from '@/components/ScreenFrame';
import {useLanguage} from '@/hooks/useLanguage';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import type {CatalogueItem} from '@/models/distance';
import {getShareText} from '@/models/shareText';
import {toWaypoint} from '@/models/waypoint';
import {useStackNavigation} from '@/navigation/useStackNavigation';

interface DetailFrameProps extends PropsWithChildren {
  title: string;
  item: CatalogueItem;
}

/** A scrolling page with the Save, Share and Navigate actions of `item`. */
export default function DetailFrame({title, item, children}: DetailFrameProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const {sharing} = useServices();
  const showToast = useToast();

  function shareItem() {
    sharing
      .shareText({title: item.name, message: getShareText(item, language)})
      .catch(() => showToast(t('detail.shareFailed')));
  }

  return (
    <ScreenFrame
      title={title}
      actions={
        <>
          <FavoriteButton item={item} />
          <IconButton
            label={t('detail.share')}
            icon={mdiShareVariantOutline}
            onPress={shareItem}
          />
        </>
      }
      footer={
        <Button
          icon={mdiNavigationVariant}
          label={t('common.navigate')}
          onPress={() =>
            navigation.navigate('RouteSetup', {destination: toWaypoint(item)})
          }
        />
      }>
      <ScrollView>{children}</ScrollView>
    </ScreenFrame>
  );
}
