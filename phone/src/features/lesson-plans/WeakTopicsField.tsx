import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountStore, useRead } from '../../store/hooks';
import { ListField } from '../../ui/form/ListField';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { readClasses } from '../classes/classes';
import { type ClassNeeds, readClassNeeds } from './weak-topics';

interface Props {
  weakTopics: string[];
  onChange: (needs: Pick<ClassNeeds, 'weakTopics'> & Partial<ClassNeeds>) => void;
}

export function WeakTopicsField({ weakTopics, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useAccountStore();
  const classes = useRead(readClasses).data?.filter(({ archivedAt }) => archivedAt === null) ?? [];
  const [classId, setClassId] = useState<string | null>(null);
  const needs = useMutation({
    mutationFn: (id: string) => store.read((db) => readClassNeeds(db, id)),
    onSuccess: (found) => onChange(found),
  });
  if (classes.length === 0) return null;

  function choose(id: string | null): void {
    setClassId(id);
    if (id) needs.mutate(id);
    else onChange({ weakTopics: [] });
  }

  const note = weakTopics.join(' · ') || (classId && needs.isSuccess && t('plans.noWeakTopics'));
  return (
    <Column gap="tiny">
      <ListField
        label={t('plans.buildOn')}
        options={[
          { value: null, label: t('plans.noClass') },
          ...classes.map(({ id, name, subject }) => ({ value: id, label: `${name} · ${subject}` })),
        ]}
        // A request that is opened again knows its topics, but not their class.
        value={classId === null && weakTopics.length > 0 ? undefined : classId}
        onChange={choose}
      />
      {note ? (
        <Text variant="caption" color="quietText">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
