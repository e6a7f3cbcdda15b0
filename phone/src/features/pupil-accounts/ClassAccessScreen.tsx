import { schoolEndpoints } from '@clicker/core/api/school';
import type { Class } from '@clicker/core/rows/class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { Printer } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BackBar } from '../../ui/TopBar';
import { readClass } from '../classes/classes';
import { RequestError } from '../requests/RequestError';
import { useRequest } from '../requests/useRequest';
import { readPupils } from '../roster/roster';
import { CodeCard } from '../school/CodeCard';
import { useSlips } from './useSlips';

/** The two ways for pupils to get into a class from their own phones. */
export function ClassAccessScreen({ route }: ScreenProps<'ClassAccess'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const taught = useRead(readClass, classId);
  const pupils = useRead(readPupils, classId);
  const slips = useSlips(classId);
  const confirm = useConfirm();
  if (!taught.data) return <LoadingScreen query={taught} />;
  if (!pupils.data) return <LoadingScreen query={pupils} />;

  function confirmSlips(): void {
    confirm({
      title: t('slip.confirmTitle'),
      message: t('slip.confirmMessage'),
      confirmLabel: t('slip.confirm'),
      onConfirm: slips.mutate,
    });
  }

  const count = pupils.data.filter((pupil) => pupil.studentId === null).length;
  return (
    <Screen
      top={<BackBar title={t('access.title')} detail={taught.data.name} />}
      footer={
        <>
          <RequestError error={slips.error} />
          <Button
            icon={Printer}
            label={t('slip.make', { count })}
            disabled={count === 0}
            busy={slips.isPending}
            onPress={confirmSlips}
          />
        </>
      }
    >
      <Column padded gap="small">
        <Text variant="strong" role="heading">
          {t('classes.code')}
        </Text>
        <ClassCode taught={taught.data} />
      </Column>
      <Column padded gap="tiny">
        <Text variant="strong" role="heading">
          {t('slip.title')}
        </Text>
        <Text color="quietText">{t('slip.message')}</Text>
      </Column>
    </Screen>
  );
}

function ClassCode({ taught }: { taught: Class }): ReactNode {
  const { id: classId, name, joinCode: code } = taught;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useRequest(schoolEndpoints.changeClassCode);
  if (code === null) return <Text color="quietText">{t('classes.codeAfterSync')}</Text>;

  function confirmChange(): void {
    confirm({
      title: t('access.changeTitle'),
      message: t('access.changeMessage'),
      confirmLabel: t('access.changeConfirm'),
      onConfirm: () => change.mutate({ classId }),
    });
  }

  return (
    <>
      <CodeCard
        code={code}
        detail={t('access.codeDetail')}
        message={t('access.share', { name, code })}
      >
        <Button
          kind="plain"
          label={t('access.change')}
          busy={change.isPending}
          onPress={confirmChange}
        />
      </CodeCard>
      <RequestError error={change.error} />
    </>
  );
}
