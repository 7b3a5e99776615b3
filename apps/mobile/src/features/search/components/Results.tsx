import type { SearchKind, SearchResult } from '@office/core/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components';
import { useWhenAnswered } from '@/hooks/useWhenAnswered';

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
  useWhenAnswered(query, opensFirst ? 1 : 0, ([first]) => onOpen(first));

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
