import { staffEndpoints } from '@clicker/core/api/staff';
import type { Class } from '@clicker/core/rows/class';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ListField } from '../../ui/form/ListField';
import { ArrowLeftRight } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { RequestError } from '../requests/RequestError';
import { useRequest } from '../requests/useRequest';
import { readSchool } from './staff';

export function HandOverRow({ taught }: { taught: Class }): ReactNode {
  const { t } = useTranslation();
  const staff = useRead(readSchool).data?.staff ?? [];
  const [open, setOpen] = useState(false);
  const [teacherId, setTeacherId] = useState<string>();
  const handOver = useRequest(staffEndpoints.handOver, () => setOpen(false));
  const others = staff.filter(({ id, role }) => role === 'teacher' && id !== taught.teacherId);

  return (
    <>
      <IconRow icon={ArrowLeftRight} title={t('staff.handOver')} onPress={() => setOpen(!open)} />
      {open && (
        <Column padded gap="small">
          <ListField
            label={t('staff.newTeacher')}
            options={others.map(({ id, name }) => ({ value: id, label: name }))}
            emptyTitle={t('staff.noOtherTeacher')}
            value={teacherId}
            onChange={setTeacherId}
          />
          <Text variant="caption" color="quietText">
            {t('staff.handOverDetail')}
          </Text>
          <RequestError error={handOver.error} />
          <Button
            label={t('staff.handOverConfirm')}
            disabled={!teacherId}
            busy={handOver.isPending}
            onPress={() => handOver.mutate({ classId: taught.id, teacherId: teacherId ?? '' })}
          />
        </Column>
      )}
    </>
  );
}
