import type { ShownQuestion } from '@clicker/core/rows/question';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Radio } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { useClassesWithPupils } from '../classes/useClassesWithPupils';
import { ProjectorSwitch } from '../live/ProjectorSwitch';
import { startPoll } from '../live/start-session';

interface Props {
  question: ShownQuestion;
  onAsked: () => void;
}

/** A poll has no key, so a wrong prediction costs nobody any accuracy. */
export function AskClassButton({ question: { stem, options }, onAsked }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const classes = useClassesWithPupils() ?? [];
  const [choosing, setChoosing] = useState(false);
  const start = useWrite(startPoll, () => {
    navigation.navigate('Live');
    onAsked();
  });

  function ask(classId: string): void {
    setChoosing(false);
    start.mutate({ classId, stem, options });
  }

  return (
    <>
      <Button
        icon={Radio}
        label={t('labs.askClass')}
        busy={start.isPending}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Picker title={t('labs.whichClass')} onClose={() => setChoosing(false)}>
          <List
            header={<ProjectorSwitch />}
            items={classes}
            keyOf={({ id }) => id}
            renderItem={({ id, name, subject }) => (
              <ListRow title={name} detail={subject} onPress={() => ask(id)} />
            )}
            empty={<EmptyState title={t('classKit.noClass')} />}
          />
        </Picker>
      )}
    </>
  );
}
