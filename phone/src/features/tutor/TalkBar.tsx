import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Mic } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { Talk } from './useTalk';

/** Takes the keyboard's place while the pupil or the tutor is speaking. */
export function TalkBar({ talk, words }: { talk: Talk; words: string }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="medium">
      {talk.phase === 'listening' && !hasLargeText && <IconBadge icon={Mic} />}
      <Fill>
        {talk.phase === 'listening' ? (
          <Text variant="strong" lines={4}>
            {words || t('tutor.listening')}
          </Text>
        ) : (
          <Button icon={Mic} label={t('tutor.interrupt')} onPress={() => void talk.listen()} />
        )}
      </Fill>
      <Button kind="plain" label={t('tutor.endTalk')} onPress={talk.end} />
    </Row>
  );
}
