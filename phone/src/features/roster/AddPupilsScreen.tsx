import { planAdditions } from '@clicker/core/roster/additions';
import { type PastedRoster, readRoster } from '@clicker/core/roster/pasted-roster';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { useFormDraft } from '../../store/useFormDraft';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Input } from '../../ui/form/Input';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { UnlessTyping } from '../../ui/UnlessTyping';
import type { ListedClass } from '../classes/classes';
import { AdditionsPreview, faultsOf } from './AdditionsPreview';
import { OtherClassField } from './OtherClassField';
import { addPupils, readPupils } from './roster';
import { type RosterFile, RosterFileField } from './RosterFileField';

const NOBODY: PastedRoster = { entries: [], problems: [], skipped: [] };

export function AddPupilsScreen({ route }: ScreenProps<'AddPupils'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const [source, setSource] = useState<'text' | 'file' | 'class'>('text');
  const draft = useFormDraft<{ text: string }>('roster', classId);
  const text = draft.value?.text ?? '';
  const [file, setFile] = useState<RosterFile | null>(null);
  const [otherClass, setOtherClass] = useState<ListedClass | null>(null);

  // Reading a long list again must not hold up the next keystroke.
  const settledText = useDeferredValue(text);
  const typed = useMemo(() => readRoster(settledText), [settledText]);
  const roster = useRead(readPupils, classId);
  const otherRoster = useRead(readPupils, otherClass?.id ?? '');

  const hasTyped = text.trim() !== '';
  const { close } = useDiscardGuard(hasTyped, { onLeave: draft.discard });
  const add = useWrite(addPupils, () => {
    if (hasTyped && source !== 'text') setSource('text');
    else close();
  });
  if (!roster.data) return <LoadingScreen query={roster} />;

  const list = {
    text: typed,
    file: file?.chosen?.roster ?? NOBODY,
    class: { ...NOBODY, entries: otherRoster.data ?? [] },
  }[source];
  const additions = planAdditions(roster.data, list.entries);
  const faults = faultsOf(list.problems, additions, t);
  // Typed text can be put right, and would be lost if the rest were added without it.
  const mustFixFirst = source === 'text' && faults.length > 0;

  return (
    <Screen
      top={
        <>
          <BackBar title={t('roster.add')} />
          <UnlessTyping>
            <Tabs
              options={[
                { value: 'text', label: t('roster.typeOrPaste') },
                { value: 'file', label: t('roster.fromFile') },
                { value: 'class', label: t('roster.copyClass') },
              ]}
              value={source}
              onChange={setSource}
            />
          </UnlessTyping>
        </>
      }
      scrolls={false}
      footer={
        <Button
          label={t('roster.addCount', { count: additions.added.length })}
          disabled={additions.added.length === 0 || mustFixFirst || text !== settledText}
          busy={add.isPending}
          onPress={() => add.mutate({ classId, entries: list.entries })}
        />
      }
    >
      <AdditionsPreview additions={additions} faults={faults} skipped={list.skipped}>
        <Column padded>
          {source === 'text' && (
            <Field label={t('roster.names')} hint={t('roster.namesHint')}>
              <Input
                kind="nameList"
                label={t('roster.names')}
                value={text}
                onChange={(changed) => draft.set({ text: changed })}
                invalid={mustFixFirst}
              />
            </Field>
          )}
          {source === 'file' && <RosterFileField value={file} onChange={setFile} />}
          {source === 'class' && (
            <OtherClassField classId={classId} value={otherClass} onChange={setOtherClass} />
          )}
        </Column>
      </AdditionsPreview>
    </Screen>
  );
}
