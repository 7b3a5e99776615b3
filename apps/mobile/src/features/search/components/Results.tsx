import type { SearchKind, SearchResult } from '@office/core/search';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { itemsOf } from '@/api/paging';
import { PagedList } from '@/components';

import { useResults } from '../hooks/results';
import { ResultCard } from './ResultCard';

interface ResultsProps {
  q: string;
  kind: SearchKind | undefined;
  /** Opens the best result as soon as it is known. */
  opensFirst: boolean;
  onOpen: (result: SearchResult | undefined) => void;
}

export function Results({ q, kind, opensFirst, onOpen }: ResultsProps): ReactElement {
  const { t } = useTranslation('search');
  const query = useResults(q, kind);
  const isAnswered = !query.isFetching && !query.isPlaceholderData;
  const openFirst = useEffectEvent(() => onOpen(itemsOf(query.data)[0]));
  useEffect(() => {
    if (opensFirst && isAnswered) openFirst();
  }, [opensFirst, isAnswered]);

  return (
    <PagedList
      // Other results start at their top.
      key={`${kind} ${q}`}
      query={query}
      gap="small"
      empty={{ icon: 'search', title: t('none.title'), hint: t('none.hint') }}
      renderItem={(result) => (
        <ResultCard result={result} query={q} onPress={() => onOpen(result)} />
      )}
    />
  );
}
