import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../i18n/language-names';
import { useAppNavigation } from '../../navigation/routes';
import { Languages } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';

export function LanguageRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconRow
      icon={Languages}
      title={t('language.title')}
      detail={languageName(i18n.language)}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
