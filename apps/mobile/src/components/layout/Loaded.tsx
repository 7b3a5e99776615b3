import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { failedWith } from '@/api/failure';
import { colors, space } from '@/theme';

import { Button } from '../controls/Button';
import { NothingHere } from './NothingHere';

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch(): Promise<unknown> };

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/** What is cached of a thing must not show once the server has said that it is gone. */
export function isGone({ error }: QueryState): boolean {
  return failedWith(error, 'not_found', 'forbidden');
}

/** Says why a query has nothing to show: loading, offline, gone or failed. */
export function NotLoaded({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  if (isGone(query)) {
    return <NothingHere icon="eye-off-outline" title={t('gone.title')} hint={t('gone.hint')} />;
  }
  if (query.isPaused) {
    return (
      <NothingHere
        icon="cloud-offline-outline"
        title={t('offline.title')}
        hint={t('offline.hint')}
      />
    );
  }
  if (!query.error) return <Spinner />;
  return (
    <NothingHere icon="alert-circle-outline" title={t('failed.title')} hint={query.error.message}>
      <Button kind="secondary" label={t('retry')} onPress={() => query.refetch()} />
    </NothingHere>
  );
}

export interface LoadedProps<Data> {
  query: QueryState & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  return query.data === undefined || isGone(query) ? (
    <NotLoaded query={query} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.large } });
