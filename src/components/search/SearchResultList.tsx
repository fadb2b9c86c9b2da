import {mdiMapSearchOutline} from '@mdi/js';
import {useAtom} from 'jotai';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {filterCategoriesAtom} from '@/atoms/settings';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import MatchList from '@/components/MatchList';
import MatchRow from '@/components/MatchRow';
import Text from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLanguage} from '@/hooks/useLanguage';
import {type Anchor, describeAnchor} from '@/models/anchor';
import type {CatalogueItem} from '@/models/distance';
import {splitBestMatches} from '@/models/searchResults';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import type {SearchAnswer} from './useSearchResults';

interface SearchResultListProps {
  answer: SearchAnswer;
  anchor: Anchor;
  onPress: (item: CatalogueItem) => void;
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

function GroupHeading({children}: {children: string}) {
  return (
    <Text
      role="heading"
      variant="caption"
      color="content-muted"
      className="px-5 pt-2">
      {children}
    </Text>
  );
}

function SearchResultList({
  answer: {query, matches},
  anchor,
  onPress,
}: SearchResultListProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {bestMatches, otherMatches} = useMemo(
    () => splitBestMatches(matches, query),
    [matches, query],
  );
  const values = {
    count: matches.length,
    query,
    anchor: describeAnchor(anchor, language),
  };
  const summary = t('search.summary', values);
  const hasMatches = matches.length > 0;
  useAnnouncement(hasMatches ? summary : null);

  const header =
    bestMatches.length > 0 ? (
      <>
        <GroupHeading>{t('search.bestMatch')}</GroupHeading>
        {bestMatches.map(match => (
          <MatchRow key={match.item.id} {...match} onPress={onPress} />
        ))}
        <View className="mb-2 h-2 bg-surface-muted" />
        <GroupHeading>{t('search.otherMatches', values)}</GroupHeading>
      </>
    ) : (
      <GroupHeading>{summary}</GroupHeading>
    );

  return (
    <MatchList
      matches={otherMatches}
      resetKey={query}
      header={hasMatches ? header : undefined}
      emptyState={<NoMatches query={query} />}
      onPress={onPress}
    />
  );
}

export default memo(SearchResultList);
