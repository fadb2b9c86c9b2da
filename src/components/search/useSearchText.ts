import {useSetAtom} from 'jotai';
import {useCallback, useDeferredValue, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';

import {recordSearchAtom} from '@/atoms/searchHistory';
import {isValidQuery, normalizeQuery} from '@/models/searchEntry';

const DEBOUNCE_MS = 200;

export type SearchText = ReturnType<typeof useSearchText>;

/**
 * `text` is exactly what was typed, since rewriting it would end an input
 * method's composition. `query` is its normalised, debounced form.
 */
export function useSearchText() {
  const recordSearch = useSetAtom(recordSearchAtom);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQueryDebounced = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  const changeText = useCallback(
    (nextText: string) => {
      setText(nextText);
      setQueryDebounced(normalizeQuery(nextText));
      if (nextText === '') {
        setQueryDebounced.flush();
      }
    },
    [setQueryDebounced],
  );

  const submitText = useCallback(
    (submittedText: string) => {
      changeText(submittedText);
      setQueryDebounced.flush();
      const submittedQuery = normalizeQuery(submittedText);
      if (isValidQuery(submittedQuery)) {
        recordSearch(submittedQuery);
      }
    },
    [changeText, setQueryDebounced, recordSearch],
  );

  // Mounting the results must not delay the next keystroke.
  const deferredQuery = useDeferredValue(query);
  return {text, query: deferredQuery, changeText, submitText};
}
