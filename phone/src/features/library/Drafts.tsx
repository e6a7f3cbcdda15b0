import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { Pencil } from '../../ui/icons';
import { discardDraft, readDrafts } from '../editor/drafts';

/** Offers whatever was left in the editor without being saved. */
export function Drafts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const drafts = useRead(readDrafts).data ?? [];
  const discard = useWrite(discardDraft);

  function confirmDiscard(quizId: string): void {
    confirm({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('drafts.discardConfirm'),
      onConfirm: () => discard.mutate(quizId),
    });
  }

  return drafts.map(({ id: quizId, title }) => (
    <Banner
      key={quizId}
      icon={Pencil}
      message={title.trim() ? t('drafts.message', { title }) : t('drafts.untitled')}
    >
      <Button
        kind="plain"
        label={t('form.discard.confirm')}
        onPress={() => confirmDiscard(quizId)}
      />
      <Button
        kind="plain"
        label={t('common.continue')}
        onPress={() => navigation.navigate('EditQuiz', { quizId })}
      />
    </Banner>
  ));
}
