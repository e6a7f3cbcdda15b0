import { noteEndpoints } from '@clicker/core/api/notes';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/useDevice';
import { Button } from '../../../ui/Button';
import { InputField } from '../../../ui/form/InputField';
import { useCheckedForm } from '../../../ui/form/useCheckedForm';
import { IconButton } from '../../../ui/IconButton';
import { Maximize } from '../../../ui/icons';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { BackBar } from '../../../ui/TopBar';
import { useAccount } from '../../accounts/useAccounts';
import { RequestError } from '../../requests/RequestError';
import { Board } from '../board';
import { Canvas } from '../canvas/Canvas';
import { NoteCodeContext } from '../canvas/useBoardPicture';
import { fetchNote, type SharedNote } from './shared-note';

const codeSchema = noteEndpoints.open.body.pick({ code: true });

/** The note is not stored, so that it is gone from here too once its owner stops sharing it. */
export default function SharedNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { server } = useAccount();
  const { form, errors, change, submit } = useCheckedForm(codeSchema, { code: '' });
  const opening = useMutation({ mutationFn: (code: string) => fetchNote(server, code, null) });
  const open = (): void => submit(({ code }) => opening.mutate(code));
  if (opening.isSuccess) {
    return (
      <NoteCodeContext value={opening.variables}>
        <Viewer {...opening.data} />
      </NoteCodeContext>
    );
  }

  return (
    <Screen
      top={<BackBar title={t('whiteboard.openShared')} />}
      footer={
        <>
          <RequestError error={opening.error} />
          <Button label={t('whiteboard.open')} busy={opening.isPending} onPress={open} />
        </>
      }
    >
      <Column padded>
        <InputField
          kind="code"
          autoFocus
          label={t('whiteboard.code')}
          value={form.code}
          error={errors.code}
          onChange={(code) => change({ code })}
          onSubmit={open}
        />
      </Column>
    </Screen>
  );
}

function Viewer({ title, items }: SharedNote): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [board] = useState(
    () =>
      new Board(
        device,
        [...items].sort((a, b) => a.drawnAt - b.drawnAt),
        'hand',
      ),
  );
  return (
    <Screen
      wide
      scrolls={false}
      top={
        <BackBar title={title} detail={t('whiteboard.readOnly')}>
          <IconButton
            icon={Maximize}
            label={t('whiteboard.showAll')}
            onPress={() => board.showAll()}
          />
        </BackBar>
      }
    >
      <Canvas board={board} />
    </Screen>
  );
}
