import { MINUTE } from '@clicker/core/durations';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useTime } from '../../device/useTime';
import { Chips } from '../../ui/Chips';
import { PickerField } from '../../ui/form/PickerField';
import { Column, Grow, Row } from '../../ui/layout';

const USUAL_HOUR = 20;
const USUAL_DAYS = [1, 3, 7] as const;
const MODES = ['date', 'time'] as const;

export function dueInDays(days: number, now: number): number {
  return dayjs(now).add(days, 'day').hour(USUAL_HOUR).startOf('hour').valueOf();
}

interface Props {
  value: number;
  onChange: (dueAt: number) => void;
}

export function DueField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice().views;
  const now = useTime(MINUTE);
  const [picking, setPicking] = useState<(typeof MODES)[number] | null>(null);

  return (
    <Column gap="small">
      <Row wraps>
        {MODES.map((mode) => (
          <Grow key={mode}>
            <PickerField
              label={t(`assign.due.${mode}`)}
              value={t(`assign.dueValue.${mode}`, { at: value })}
              error={undefined}
              onPress={() => setPicking(picking === mode ? null : mode)}
            />
          </Grow>
        ))}
      </Row>
      {picking && (
        <DateTimePicker
          mode={picking}
          value={value}
          onPick={onChange}
          onClose={() => setPicking(null)}
        />
      )}
      <Chips
        label={t('assign.due.date')}
        options={USUAL_DAYS.map((days) => ({
          value: dueInDays(days, now),
          label: t(`assign.inDays.${days}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
