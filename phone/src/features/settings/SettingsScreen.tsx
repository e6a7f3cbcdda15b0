import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Image } from '../../ui/icons';
import { IconRow, ListHeading, SwitchRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useProfile } from './useProfile';
import { editUser } from './user';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const change = useWrite(editUser);
  if (!profile.data) return <LoadingScreen query={profile} />;

  const { user } = profile.data;
  return (
    <Screen top={<BackBar title={t('settings.title')} />}>
      <ListHeading title={t('settings.answers')} />
      <SwitchRow
        title={t('settings.secondResponse')}
        detail={t('settings.secondResponseDetail')}
        on={user.secondResponse}
        onChange={(secondResponse) => change.mutate({ secondResponse })}
      />
      <SwitchRow
        title={t('settings.showIdk')}
        detail={t('settings.showIdkDetail')}
        on={user.showIdk}
        onChange={(showIdk) => change.mutate({ showIdk })}
      />
      <ListHeading title={t('settings.look')} />
      <IconRow
        icon={Image}
        title={t('activityImage.title')}
        detail={t('activityImage.detail')}
        onPress={() => navigation.navigate('ActivityImage')}
      />
    </Screen>
  );
}
