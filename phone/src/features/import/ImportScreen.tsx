import { readPastedQuiz, readQuizFile } from '@clicker/core/import/read-quiz';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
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
import { useFileReading, whyUnreadable } from './useFileReading';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const file = useFileReading(readQuizFile);
  const paste = useMutation({
    mutationFn: () => Promise.resolve({ name: '', content: readPastedQuiz(text) }),
  });
  const reading = file.data ?? paste.data;
  const { close } = useDiscardGuard(text.trim() !== '' || Boolean(reading));

  function startOver(): void {
    file.reset();
    paste.reset();
  }

  if (reading) {
    return (
      <Review
        reading={reading.content}
        title={reading.name}
        folderId={route.params.folderId ?? null}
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
          onChange={setText}
        />
        <Button
          kind="tonal"
          icon={FileUp}
          label={t('import.chooseFile')}
          busy={file.isPending}
          onPress={file.mutate}
        />
        <FieldError message={whyUnreadable(file.error, t)} />
        <Text variant="caption" color="quietText">
          {t('import.fileHint')}
        </Text>
      </Column>
    </Screen>
  );
}
