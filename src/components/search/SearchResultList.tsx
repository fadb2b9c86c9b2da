import {mdiMapSearchOutline} from '@mdi/js';
import {useAtom} from 'jotai';
import {memo} from 'react';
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
import {findHiddenExactMatches} from '@/models/searchResults';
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

function ResultsHeader({
  answer: {query, matches},
  anchor,
  onPress,
}: SearchResultListProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const exactMatches = findHiddenExactMatches(matches, query);
  const summary = t('search.summary', {
    count: matches.length,
    query,
    anchor: describeAnchor(anchor, language),
  });
  useAnnouncement(summary);

  const renderHeading = (text: string) => (
    <Text
      role="heading"
      variant="caption"
      color="content-muted"
      className="px-5 pt-2">
      {text}
    </Text>
  );

  return (
    <>
      {exactMatches.length > 0 ? (
        <View className="mb-2 border-b-8 border-surface-muted">
          {renderHeading(t('search.exactMatch'))}
          {exactMatches.map(match => (
            <MatchRow key={match.item.id} {...match} onPress={onPress} />
          ))}
        </View>
      ) : null}
      {renderHeading(summary)}
    </>
  );
}

function SearchResultList(props: SearchResultListProps) {
  const {query, matches} = props.answer;

  return (
    <MatchList
      matches={matches}
      resetKey={query}
      header={matches.length > 0 ? <ResultsHeader {...props} /> : undefined}
      emptyState={<NoMatches query={query} />}
      onPress={props.onPress}
    />
  );
}

export default memo(SearchResultList);
