import { DAY } from '@clicker/core/durations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { FilterButton } from '../../ui/FilterButton';
import { PickerField } from '../../ui/form/PickerField';
import { Column } from '../../ui/layout';
import { RadioRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { lastDays, type Period, periodBetween, periodText } from './period';

const USUAL_DAYS = [7, 30, 90];
const ENDS = ['from', 'to'] as const;

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodButton({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { now } = useDevice();
  const [open, setOpen] = useState(false);

  function pick(period: Period): void {
    setOpen(false);
    onChange(period);
  }

  return (
    <>
      <FilterButton
        label={t('period.title')}
        value={periodText(value, t)}
        on={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Picker title={t('period.title')} scrolls onClose={() => setOpen(false)}>
          <RadioRow on={value === null} title={t('period.all')} onPress={() => pick(null)} />
          {USUAL_DAYS.map((days) => (
            <RadioRow
              key={days}
              on={periodText(lastDays(days, now()), t) === periodText(value, t)}
              title={t('period.last', { days })}
              onPress={() => pick(lastDays(days, now()))}
            />
          ))}
          <OwnDates value={value} onChange={pick} />
        </Picker>
      )}
    </>
  );
}

function OwnDates({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, views } = useDevice();
  const [dates, setDates] = useState(() => value ?? { from: now() - 14 * DAY, to: now() });
  const [picking, setPicking] = useState<(typeof ENDS)[number] | null>(null);

  return (
    <Column padded>
      {ENDS.map((end) => (
        <PickerField
          key={end}
          label={t(`period.${end}`)}
          value={t('common.date', { at: dates[end] })}
          error={undefined}
          onPress={() => setPicking(picking === end ? null : end)}
        />
      ))}
      {picking && (
        <views.DateTimePicker
          key={picking}
          mode="date"
          value={dates[picking]}
          onPick={(at) => setDates({ ...dates, [picking]: at })}
          onClose={() => setPicking(null)}
        />
      )}
      <Button
        kind="tonal"
        label={t('period.use')}
        onPress={() => onChange(periodBetween(dates.from, dates.to))}
      />
    </Column>
  );
}
