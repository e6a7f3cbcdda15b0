import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Timer } from '../../ui/icons';
import { readAttemptHeadings } from '../attempts/attempts';

/** The way back into a mock test that was left while its clock runs. */
export function RunningMockTests(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const attempts = useRead(readAttemptHeadings).data ?? [];

  return attempts
    .filter(({ purpose }) => purpose.kind === 'mockTest')
    .map(({ id: attemptId, title }) => (
      <Banner key={attemptId} icon={Timer} message={t('mock.running', { title })}>
        <Button
          kind="plain"
          label={t('common.continue')}
          onPress={() => navigation.navigate('Attempt', { attemptId, kind: 'mockTest' })}
        />
      </Banner>
    ));
}
