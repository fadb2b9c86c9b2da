import {mdiCloudOffOutline, mdiMapSearchOutline} from '@mdi/js';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import EmptyState from '@/components/EmptyState';
import MatchList from '@/components/MatchList';
import SkeletonList from '@/components/SkeletonList';
import {useOpenDetail} from '@/hooks/useOpenDetail';
import type {AreaResults} from '@/models/areaResults';

import AreaSummary from './AreaSummary';
import EmptyAreaActions from './EmptyAreaActions';

interface AreaListProps {
  results: AreaResults;
  /** Scrolls with the rows, above the summary. */
  header: ReactNode;
}

/** Every pin of an `AreaMap` as a row, nearest first. */
export default function AreaList({results, header}: AreaListProps) {
  const {t} = useTranslation();
  const openDetail = useOpenDetail();
  const {anchor, matches, filters} = results;

  const emptyState = match(results.loadState)
    .with('loading', () => <SkeletonList />)
    .with('unavailable', () => (
      <EmptyState
        icon={mdiCloudOffOutline}
        title={t('map.unavailable.title')}
        message={t('map.unavailable.message')}
      />
    ))
    .with('loaded', () => (
      <EmptyState icon={mdiMapSearchOutline} message={t('map.empty')}>
        <EmptyAreaActions results={results} />
      </EmptyState>
    ))
    .exhaustive();

  return (
    <MatchList
      matches={matches}
      resetKey={[anchor?.name, ...filters].join()}
      header={
        <>
          {header}
          {anchor ? (
            <AreaSummary results={results} showsCount={matches.length > 0} />
          ) : null}
        </>
      }
      emptyState={emptyState}
      onPress={openDetail}
    />
  );
}
