import {mdiFormatListBulleted, mdiMapOutline} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {ResultView} from '@/atoms/anchor';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constant/theme';

const VIEW_ICONS = {map: mdiMapOutline, list: mdiFormatListBulleted};

export interface ViewSwitchProps {
  view: ResultView;
  onViewChange: (view: ResultView) => void;
}

function ViewSwitch({view, onViewChange}: ViewSwitchProps) {
  const {t} = useTranslation();
  const otherView = view === 'map' ? 'list' : 'map';

  return (
    <Touchable
      aria-label={t(`map.showView.${otherView}`)}
      className="min-w-14 items-center rounded-card border border-divider bg-surface px-2 py-1"
      style={FLOATING_SHADOW}
      onPress={() => onViewChange(otherView)}>
      <Icon path={VIEW_ICONS[otherView]} size={22} color="brand" />
      <Text variant="badge" color="brand">
        {t(`map.view.${otherView}`)}
      </Text>
    </Touchable>
  );
}

export default memo(ViewSwitch);
