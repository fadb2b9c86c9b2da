import {mdiCloudOffOutline, mdiMapSearchOutline} from '@mdi/js';
import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {filterCategoriesAtom} from '@/atoms/settings';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import SkeletonList from '@/components/SkeletonList';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useStackNavigation} from '@/navigation/useStackNavigation';
import {ConnectionError} from '@/services/backend';

interface SearchEmptyStateProps {
  /** The text that found nothing. Undefined until the first search settles. */
  query: string | undefined;
  error: Error | null;
}

function NoMatches({query}: {query: string}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [categories, setCategories] = useAtom(filterCategoriesAtom);
  const title = t('search.noMatches', {query});
  useAnnouncement(title);

  return (
    <EmptyState
      icon={mdiMapSearchOutline}
      title={title}
      message={t('map.empty')}>
      {categories.length > 0 ? (
        <Button
          variant="secondary"
          label={t('map.clearFilters')}
          onPress={() => setCategories([])}
        />
      ) : null}
      <Button
        variant="neutral"
        label={t('map.reportOne')}
        onPress={() => navigation.navigate('Report', {kind: 'new'})}
      />
    </EmptyState>
  );
}

export default function SearchEmptyState({
  query,
  error,
}: SearchEmptyStateProps) {
  const {t} = useTranslation();

  if (!error) {
    return query === undefined ? <SkeletonList /> : <NoMatches query={query} />;
  }
  // The banner above the list explains a rejected request.
  return error instanceof ConnectionError ? (
    <EmptyState
      icon={mdiCloudOffOutline}
      title={t('search.unavailable.title')}
      message={t('search.unavailable.message')}
    />
  ) : null;
}
