import { noteEndpoints } from '@clicker/core/api/notes';
import type { Note } from '@clicker/core/rows/note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { KeyRound, Unlink } from '../../../ui/icons';
import { Column } from '../../../ui/layout';
import { RequestError } from '../../requests/RequestError';
import { RequestRow } from '../../requests/RequestRow';
import { useRequest } from '../../requests/useRequest';
import { CodeCard } from '../../school/CodeCard';

export function ShareCode({
  note: { id: noteId, title, shareCode: code },
}: {
  note: Note;
}): ReactNode {
  const { t } = useTranslation();
  const share = useRequest(noteEndpoints.share);
  const stop = useRequest(noteEndpoints.stopSharing);

  if (code === null) {
    return (
      <RequestRow
        icon={KeyRound}
        title={t('whiteboard.shareCode')}
        detail={t('whiteboard.codeDetail')}
        request={share}
        onPress={() => share.mutate({ noteId })}
      />
    );
  }
  return (
    <Column padded gap="small">
      <CodeCard
        code={code}
        detail={t('whiteboard.codeDetail')}
        message={t('whiteboard.codeMessage', { title, code })}
      >
        <Button
          kind="plain"
          icon={Unlink}
          label={t('whiteboard.stopSharing')}
          busy={stop.isPending}
          onPress={() => stop.mutate({ noteId })}
        />
      </CodeCard>
      <RequestError error={stop.error} />
    </Column>
  );
}
