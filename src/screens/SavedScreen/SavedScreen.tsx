import {mdiMapMarkerPlusOutline} from '@mdi/js';
import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {favoritesAtom} from '@/atoms/favorites';
import IconButton from '@/components/IconButton';
import ScreenFrame from '@/components/ScreenFrame';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import {reportCountAtom} from './atoms';
import UndoBar from './components/UndoBar';
import FavoriteList from './sections/FavoriteList';
import ListTabs, {type ListName} from './sections/ListTabs';
import ReportList from './sections/ReportList';

export default function SavedScreen() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const favoriteCount = useAtomValue(favoritesAtom).length;
  const reportCount = useAtomValue(reportCountAtom);
  const [selectedList, setSelectedList] = useState<ListName>(
    favoriteCount === 0 && reportCount > 0 ? 'reports' : 'favorites',
  );

  return (
    <ScreenFrame
      title={t('common.tab.Saved')}
      actions={
        <IconButton
          label={t('report.title.new')}
          icon={mdiMapMarkerPlusOutline}
          onPress={() => {
            setSelectedList('reports');
            navigation.navigate('Report', {kind: 'new'});
          }}
        />
      }>
      <ListTabs
        selectedList={selectedList}
        itemCounts={{favorites: favoriteCount, reports: reportCount}}
        onSelect={setSelectedList}
      />
      {selectedList === 'favorites' ? <FavoriteList /> : <ReportList />}
      <UndoBar />
    </ScreenFrame>
  );
}
