import type { QuizReading } from '@clicker/core/import/quiz-reading';
import { readPastedQuiz, readQuizFile } from '@clicker/core/import/read-quiz';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { useFormDraft } from '../../store/useFormDraft';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { FileUp } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { Review } from './Review';
import { beginReview, type Reviewed } from './reviewed';
import { type FileReading, useFileReading, whyUnreadable } from './useFileReading';

interface Draft {
  text: string;
  reviewed: Reviewed | null;
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { folderId = null } = route.params;
  const { t, i18n } = useTranslation();
  const { newId } = useDevice();
  const draft = useFormDraft<Draft>('import');
  const { text, reviewed } = draft.value ?? { text: '', reviewed: null };
  const file = useFileReading(readQuizFile);
  const paste = useMutation({
    mutationFn: () => Promise.resolve({ name: '', content: readPastedQuiz(text) }),
    onSuccess: review,
  });
  const { close } = useDiscardGuard(text.trim() !== '' || reviewed !== null, {
    onLeave: draft.discard,
    stepBack: reviewed ? startOver : undefined,
  });

  function review(reading: FileReading<QuizReading> | null): void {
    if (!reading) return;
    const defaults = { title: reading.name, language: i18n.language, folderId };
    draft.set({ text, reviewed: beginReview(reading.content, defaults, newId) });
  }

  function startOver(): void {
    draft.set({ text, reviewed: null });
  }

  if (reviewed) {
    return (
      <Review
        reviewed={{ ...reviewed, form: { ...reviewed.form, folderId } }}
        onChange={(changed) => draft.set({ text, reviewed: changed })}
        onStartOver={startOver}
        onSaved={close}
      />
    );
  }
  return (
    <Screen
      top={<BackBar title={t('import.title')} />}
      footer={
        <Button
          label={t('import.review')}
          disabled={text.trim() === ''}
          busy={paste.isPending}
          onPress={paste.mutate}
        />
      }
    >
      <Column padded>
        <InputField
          kind="paragraph"
          label={t('import.paste')}
          placeholder={t('import.example')}
          hint={t('import.pasteHint')}
          value={text}
          error={whyUnreadable(paste.error, t)}
          onChange={(typed) => draft.set({ text: typed, reviewed: null })}
        />
        <Button
          kind="tonal"
          icon={FileUp}
          label={t('import.chooseFile')}
          busy={file.isPending}
          onPress={() => file.mutate(undefined, { onSuccess: review })}
        />
        <FieldError message={whyUnreadable(file.error, t)} />
        <Text variant="caption" color="quietText">
          {t('import.fileHint')}
        </Text>
      </Column>
    </Screen>
  );
}
