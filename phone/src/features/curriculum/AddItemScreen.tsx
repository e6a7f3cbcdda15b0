import { findTopics } from '@clicker/content/curriculum';
import { levelUnder } from '@clicker/core/curriculum/outline';
import { name } from '@clicker/core/rows/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { addItem } from './curriculum';

const additionSchema = z.object({ name });

export default function AddItemScreen({ route }: ScreenProps<'AddItem'>): ReactNode {
  const { parent } = route.params;
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(additionSchema, { name: '' });
  const typed = useWatch({ control, name: 'name' });
  const { close } = useDiscardGuard(formState.isDirty);
  const add = useWrite(addItem, close);
  const submit = handleSubmit((values) => add.mutate({ ...values, parent }));
  const level = levelUnder(parent);
  const bankTopics = level === 'topics' ? findTopics(typed) : [];

  return (
    <Screen
      top={<BackBar title={t(`curriculum.${level}.add`)} />}
      scrolls={false}
      footer={
        <Button
          label={t('curriculum.addAsNew')}
          busy={add.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <List
        header={
          <>
            <Column padded>
              <TextField
                control={control}
                name="name"
                label={t('curriculum.name')}
                hint={
                  level === 'topics' && bankTopics.length === 0
                    ? t('curriculum.topicHint')
                    : undefined
                }
                autoFocus
              />
            </Column>
            {bankTopics.length > 0 && <ListHeading title={t('curriculum.fromBank')} />}
          </>
        }
        items={bankTopics}
        keyOf={({ id }) => id}
        renderItem={(topic) => (
          <ListRow
            title={topic.name}
            detail={t('bank.course', { ...topic })}
            onPress={() => add.mutate({ parent, key: topic.id, name: topic.name })}
          />
        )}
      />
    </Screen>
  );
}
