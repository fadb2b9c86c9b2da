import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import MatchRow from '@/components/MatchRow';
import Text from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLanguage} from '@/hooks/useLanguage';
import {describeAnchor} from '@/models/anchor';
import type {CatalogueItem} from '@/models/distance';

import type {SearchAnswer} from './useSearchResults';

interface SearchResultsHeaderProps {
  answer: SearchAnswer;
  onPress: (item: CatalogueItem) => void;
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

export default function SearchResultsHeader({
  answer: {query, anchor, bestMatches, otherMatches},
  onPress,
}: SearchResultsHeaderProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const values = {
    count: bestMatches.length + otherMatches.length,
    query,
    anchor: describeAnchor(anchor, language),
  };
  const summary = t('search.summary', values);
  useAnnouncement(summary);

  if (bestMatches.length === 0) {
    return <GroupHeading>{summary}</GroupHeading>;
  }
  return (
    <>
      <GroupHeading>{t('search.bestMatch')}</GroupHeading>
      {bestMatches.map(match => (
        <MatchRow key={match.item.id} {...match} onPress={onPress} />
      ))}
      <View className="mb-2 h-2 bg-surface-muted" />
      <GroupHeading>{t('search.otherMatches', values)}</GroupHeading>
    </>
  );
}
