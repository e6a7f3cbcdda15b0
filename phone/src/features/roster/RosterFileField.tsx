import { readRosterFile, type RosterGroup } from '@clicker/core/import/roster-file';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field, FieldError } from '../../ui/form/Field';
import { FileUp } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { useFileReading, whyUnreadable } from '../import/useFileReading';

export interface RosterFile {
  groups: RosterGroup[];
  /** Null until the teacher has said which of several groups is this class. */
  chosen: RosterGroup | null;
}

interface Props {
  value: RosterFile | null;
  onChange: (file: RosterFile) => void;
}

export function RosterFileField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const file = useFileReading((bytes) => readRosterFile(bytes).groups);

  function choose(): void {
    file.mutate(undefined, {
      onSuccess(reading) {
        if (!reading) return;
        const [first = null, second] = reading.content;
        onChange({ groups: reading.content, chosen: second ? null : first });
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
      {value && value.groups.length > 1 && (
        <Field label={t('roster.whichGroup')}>
          <Chips
            label={t('roster.whichGroup')}
            options={value.groups.map((group) => ({
              value: group,
              label: group.name ?? t('roster.noGroup'),
            }))}
            value={value.chosen}
            onChange={(chosen) => onChange({ ...value, chosen })}
          />
        </Field>
      )}
    </>
  );
}
