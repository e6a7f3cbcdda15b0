import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Layers } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { useDueCards } from './useDueCards';

export function FlashcardsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useDueCards().data?.length ?? 0;
  return (
    <IconRow
      icon={Layers}
      title={t('flashcards.title')}
      detail={t('flashcards.due', { count })}
      onPress={() => navigation.navigate('Flashcards')}
    />
  );
}
