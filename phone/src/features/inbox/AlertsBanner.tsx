import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { BellOff } from '../../ui/icons';

/** Shown for as long as the phone may not raise alerts. */
export function AlertsBanner(): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['alert permission'],
    queryFn: alerts.permission,
  });
  const isBlocked = permission === 'blocked';
  const allow = useMutation({
    async mutationFn() {
      await (isBlocked ? alerts.openSettings() : alerts.requestPermission());
      await refetch();
    },
  });

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => void refetch());
    return () => appState.remove();
  }, [refetch]);

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner icon={BellOff} message={t('inbox.alertsOff')}>
      <Button
        kind="plain"
        label={isBlocked ? t('inbox.openSettings') : t('inbox.turnOn')}
        onPress={allow.mutate}
      />
    </Banner>
  );
}
