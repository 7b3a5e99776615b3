import { matchesSearch, SearchText, tidy } from '@office/core/common';
import { SearchKind, type SearchResult } from '@office/core/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { SearchBox, Stack } from '@/components';
import { StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { subjects } from '@/navigation/subjects';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout, useIsWide } from '@/theme';

import { KindChips } from '../components/KindChips';
import { OpenedLast } from '../components/OpenedLast';
import { Results } from '../components/Results';
import { useSearchKey } from '../hooks/searchKey';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const box = useRef<TextInput>(null);
  const search = useSearch(SearchText.safeParse(params?.q).data);
  const { typed, query } = search;
  const kind = SearchKind.safeParse(params?.kind).data;
  // Enter may come before the results of what was typed.
  const [entered, setEntered] = useState<string>();

  useEffect(() => navigation.setParams({ q: query || undefined }), [navigation, query]);
  useSearchKey(useIsFocused(), () => box.current?.focus());

  function open(result: SearchResult | undefined): void {
    setEntered(undefined);
    if (!result) return;
    const { id, title, part, entryNumber } = result;
    const isInText = !part && !matchesSearch(title, query);
    const place = { id, entry: entryNumber?.toString(), match: isInText ? query : undefined };
    Keyboard.dismiss();
    if (result.kind === 'department') navigation.push('Organization', { department: id });
    else navigation.push(subjects[result.kind].route, place);
  }

  return (
    <StackScreen title={t('title')}>
      <Stack fill gap="small">
        <View style={[layout.readable, layout.gutter]}>
          <SearchBox
            ref={box}
            label={t('label')}
            search={search}
            autoFocus
            // On a phone that key only puts the keyboard away.
            onSubmit={isWide ? () => setEntered(tidy(typed)) : undefined}
          />
        </View>
        {query ? (
          <>
            <KindChips
              chosen={kind}
              onChoose={(chosen) => navigation.setParams({ kind: chosen })}
            />
            <Results q={query} kind={kind} opensFirst={entered === query} onOpen={open} />
          </>
        ) : (
          <OpenedLast />
        )}
      </Stack>
    </StackScreen>
  );
}
