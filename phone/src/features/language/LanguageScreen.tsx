import { APP_LANGUAGES, type AppLanguage } from '@clicker/core/languages';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { i18n } from '../../i18n/i18n';
import { languageName } from '../../i18n/language-names';
import { StoreContext } from '../../store/hooks';
import { ListNote, RadioRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { editUser } from '../settings/user';
import { chooseLanguage, readChosenLanguage } from './language';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const store = use(StoreContext);
  const chosen = useQuery({
    queryKey: ['chosen language'],
    queryFn: () => readChosenLanguage(device),
  });
  const choose = useMutation({
    async mutationFn(language: AppLanguage | null) {
      await chooseLanguage(device, language);
      // The server writes its mails in the account's language.
      if (store) await editUser(store, { language: i18n.language });
    },
    onError: () => device.toasts.error(t('errors.cannotSave')),
    onSettled: () => chosen.refetch(),
  });

  return (
    <Screen top={<BackBar title={t('language.title')} />}>
      {[null, ...APP_LANGUAGES].map((language) => (
        <RadioRow
          key={String(language)}
          title={language ? languageName(language) : t('language.phones')}
          on={language === chosen.data}
          onPress={() => choose.mutate(language)}
        />
      ))}
      <ListNote>{t('language.note')}</ListNote>
    </Screen>
  );
}
