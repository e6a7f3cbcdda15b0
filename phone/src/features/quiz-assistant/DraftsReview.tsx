import type { Draft, QuizOrder } from '@clicker/core/ai/quiz-drafts';
import { shortened } from '@clicker/core/rows/fields';
import { plainText } from '@clicker/core/text/formulas';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useFormDraft } from '../../store/useFormDraft';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Review } from '../import/Review';
import { beginReview, type Reviewed } from '../import/reviewed';

interface Props {
  jobId: string;
  order: QuizOrder;
  drafts: Draft[];
  folderId: string | null;
  /** Throws the job away, whether or not its drafts have been saved. */
  onDrop: () => void;
}

export function DraftsReview({ jobId, order, drafts, folderId, onDrop }: Props): ReactNode {
  const { topic, language } = order;
  const { t } = useTranslation();
  const { newId } = useDevice();
  const [unedited] = useState(() =>
    beginReview(
      { questions: drafts.map((draft) => ({ ...draft, language })), skipped: [] },
      { title: shortened(topic), language, folderId },
      newId,
    ),
  );
  const edited = useFormDraft<Reviewed>('quizReview', jobId);
  const reviewed = edited.value ?? unedited;
  const { close } = useDiscardGuard(true, { onLeave: edited.discard });
  const warnings = drafts.map((draft) => warningAbout(draft, t));

  function startOver(): void {
    edited.discard();
    onDrop();
  }

  function finish(): void {
    onDrop();
    close();
  }

  return (
    <Review
      reviewed={{ ...reviewed, form: { ...reviewed.form, folderId } }}
      onChange={edited.set}
      notice={t('assistant.notice', { count: warnings.filter(Boolean).length })}
      warnings={warnings}
      onStartOver={startOver}
      onSaved={finish}
    />
  );
}

function warningAbout(
  { options, correctIndex, secondAnswer }: Draft,
  t: TFunction,
): string | undefined {
  if (secondAnswer === correctIndex) return undefined;
  if (secondAnswer === null) return t('assistant.unclear');
  return t('assistant.disagrees', { option: plainText(options[secondAnswer] ?? '') });
}
