import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { space } from './theme';
import { BackBar } from './TopBar';
import { useColors } from './useColors';

interface Props {
  /** A query that has no data yet. */
  query: UseQueryResult;
}

/** A spinner, or a way to try again once the query has failed. */
export function Loading({ query }: Props): ReactNode {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <EmptyState title={t('errors.cannotOpen')} detail={t('errors.freeSomeSpace')}>
        <Button kind="plain" label={t('common.tryAgain')} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <Spinner />;
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/** Stands in for a whole pushed screen. */
export function LoadingScreen({ query }: Props): ReactNode {
  return (
    <Screen top={<BackBar title="" />}>
      <Loading query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.large },
});
