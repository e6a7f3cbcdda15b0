import { readRosterFile, type RosterGroup } from '@clicker/core/import/roster-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field, FieldError } from '../../ui/form/Field';
import { FileUp } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { useFileReading, whyUnreadable } from '../import/useFileReading';

interface Props {
  value: RosterGroup | null;
  onChange: (group: RosterGroup | null) => void;
}

export function RosterFileField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const file = useFileReading((bytes) => readRosterFile(bytes).groups);
  const groups = file.data?.content ?? [];

  function choose(): void {
    onChange(null);
    file.mutate(undefined, {
      onSuccess(reading) {
        const [first, second] = reading?.content ?? [];
        if (first && !second) onChange(first);
      },
    });
  }

  return (
    <>
      <Button
        kind="tonal"
        icon={FileUp}
        label={t('import.chooseFile')}
        busy={file.isPending}
        onPress={choose}
      />
      <FieldError message={whyUnreadable(file.error, t)} />
      <Text variant="caption" color="quietText">
        {t('roster.fileHint')}
      </Text>
      {groups.length > 1 && (
        <Field label={t('roster.whichGroup')}>
          <Chips
            label={t('roster.whichGroup')}
            options={groups.map((group) => ({
              value: group,
              label: group.name ?? t('roster.noGroup'),
            }))}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
    </>
  );
}
