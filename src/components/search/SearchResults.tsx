import {MAX_QUERY_LENGTH} from '@evenway/contract';
import {mdiAlertCircleOutline} from '@mdi/js';
import {useSetAtom} from 'jotai';
import {memo, useCallback, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {recordSearchAtom} from '@/atoms/searchHistory';
import Banner from '@/components/Banner';
import CategoryChips from '@/components/CategoryChips';
import QueryStatusBanner from '@/components/QueryStatusBanner';
import {useAnchor} from '@/hooks/useAnchor';
import {useValueWhileFocused} from '@/hooks/useValueWhileFocused';
import {toSearchedPlace} from '@/models/anchor';
import type {CatalogueItem} from '@/models/distance';
import {isValidQuery} from '@/models/searchEntry';

import SearchResultList from './SearchResultList';
import {useSearchResults} from './useSearchResults';

interface SearchResultsProps {
  /** Normalised, and not empty. */
  query: string;
  /** Called after the choice has been recorded in the search history. */
  onChoose: (item: CatalogueItem) => void;
}

function ValidQueryResults({query, onChoose}: SearchResultsProps) {
  const recordSearch = useSetAtom(recordSearchAtom);
  const anchor = useValueWhileFocused(useAnchor());
  const {answer: latestAnswer, status} = useSearchResults(query, anchor);
  // Rendering the rows must not delay the next keystroke.
  const answer = useDeferredValue(latestAnswer);

  const handlePress = useCallback(
    (item: CatalogueItem) => {
      Keyboard.dismiss();
      const place = 'serviceType' in item ? toSearchedPlace(item) : undefined;
      recordSearch(item.name, place);
      onChoose(item);
    },
    [recordSearch, onChoose],
  );

  return (
    <>
      <CategoryChips />
      <QueryStatusBanner query={status} />
      <SearchResultList
        answer={answer}
        error={status.error}
        onPress={handlePress}
      />
    </>
  );
}

function SearchResults(props: SearchResultsProps) {
  const {t} = useTranslation();

  return isValidQuery(props.query) ? (
    <ValidQueryResults {...props} />
  ) : (
    <Banner
      className="mx-5 mt-1"
      tone="negative"
      icon={mdiAlertCircleOutline}
      message={t('search.tooLong', {limit: MAX_QUERY_LENGTH})}
    />
  );
}

export default memo(SearchResults);
