import {memo} from 'react';

import MatchList from '@/components/MatchList';
import type {CatalogueItem} from '@/models/distance';

import SearchEmptyState from './SearchEmptyState';
import SearchResultsHeader from './SearchResultsHeader';
import type {SearchAnswer} from './useSearchResults';

interface SearchResultListProps {
  answer: SearchAnswer | undefined;
  error: Error | null;
  onPress: (item: CatalogueItem) => void;
}

function SearchResultList({answer, error, onPress}: SearchResultListProps) {
  const matches = answer?.otherMatches ?? [];

  return (
    <MatchList
      matches={matches}
      resetKey={answer?.query ?? ''}
      header={
        answer && matches.length > 0 ? (
          <SearchResultsHeader answer={answer} onPress={onPress} />
        ) : undefined
      }
      emptyState={<SearchEmptyState query={answer?.query} error={error} />}
      onPress={onPress}
    />
  );
}

export default memo(SearchResultList);
