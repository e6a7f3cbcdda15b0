import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Routes, useAppNavigation } from '../../navigation/routes';
import { Sparkles } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';

export function AiSummaryRow(subject: Routes['AiSummary']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconRow
      icon={Sparkles}
      title={t('summaries.title')}
      detail={t('summaries.detail')}
      onPress={() => navigation.navigate('AiSummary', subject)}
    />
  );
}
