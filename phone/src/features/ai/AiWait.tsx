import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Column, Fill, Row } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/useColors';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { Wait } from './follow-job';

export function AiWait({ wait, onCancel }: { wait: Wait; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const cancel = <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />;
  return (
    <Column gap="tiny">
      {wait.state === 'running' && wait.progress > 0 && <Meter value={wait.progress} max={1} />}
      <Row gap="medium">
        <ActivityIndicator color={colors.accent} />
        <Fill>
          <AlertText variant="strong">{describe(wait, t)}</AlertText>
          {!hasLargeText && (
            <Text variant="caption" color="quietText">
              {t('ai.canLeave')}
            </Text>
          )}
        </Fill>
        {!hasLargeText && cancel}
      </Row>
      {hasLargeText && cancel}
    </Column>
  );
}

function describe(wait: Wait, t: TFunction): string {
  if (wait.state === 'waiting') return t('ai.waits.waiting', { count: wait.ahead });
  if (wait.state === 'running' && wait.progress > 0) {
    return t('ai.waits.partly', { percent: Math.round(wait.progress * 100) });
  }
  return t(`ai.waits.${wait.state}`);
}
