import { buttonOf } from '@clicker/core/live/choice';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { MAX_MATERIAL_LENGTH } from '@clicker/core/rows/tutor-turn';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { MessageCircle } from '../../ui/icons';
import { useAccount } from '../accounts/useAccounts';

interface Props {
  question: ShownQuestion;
  choice: number | undefined;
}

/** Only students have a tutor, so nobody else sees it. */
export function AskTutorButton(solved: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const navigation = useAppNavigation();
  if (useAccount().role !== 'student') return null;

  return (
    <Button
      kind="plain"
      icon={MessageCircle}
      label={t('tutor.ask')}
      onPress={() =>
        navigation.navigate('Conversation', {
          conversationId: newId(),
          material: materialOf(solved, t),
          language: solved.question.language,
        })
      }
    />
  );
}

function materialOf({ question, choice }: Props, t: TFunction): string {
  const { stem, options, correctIndex, figure, pictureId, solution = [] } = question;
  const lines = [
    stem,
    ...options.map((text, index) => t('results.choice', { letter: buttonOf(index), text })),
  ];
  if (correctIndex !== null) lines.push(t('tutor.keyIs', { letter: buttonOf(correctIndex) }));
  if (choice !== undefined && choice in options)
    lines.push(t('tutor.chose', { letter: buttonOf(choice) }));
  if (!figure && !pictureId) return lines.join('\n');

  // The tutor is not sent the picture. The solution says what matters in it.
  lines.push(t('tutor.hasPicture'));
  const withSolution = [...lines, ...solution].join('\n');
  return withSolution.length <= MAX_MATERIAL_LENGTH ? withSolution : lines.join('\n');
}
