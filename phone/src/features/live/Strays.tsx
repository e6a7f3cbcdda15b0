import { numberInKit } from '@clicker/core/clickers/kit';
import { lendClicker, type LiveState } from '@clicker/core/live/state';
import type { Enrollment } from '@clicker/core/rows/enrollment';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Radio } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { PupilSearch } from '../roster/PupilSearch';
import { useLive } from './useLive';

/** Shows presses that counted for nobody, and lets the teacher say who holds that clicker. */
export function Strays(): ReactNode {
  const { t } = useTranslation();
  const { state } = useLive();
  // Fixed on opening, so that a new press cannot move a row from under the teacher's thumb.
  const [offeredIds, setOfferedIds] = useState<string[] | null>(null);
  const clickerIds = state.strays.map((stray) => stray.clickerId);
  const [latestId] = clickerIds;

  return (
    <>
      {latestId !== undefined && (
        <Button
          kind="plain"
          icon={Radio}
          label={
            clickerIds.length === 1
              ? describe(latestId, state, t)
              : t('strays.many', { count: clickerIds.length })
          }
          onPress={() => setOfferedIds(clickerIds)}
        />
      )}
      {offeredIds && <Lending clickerIds={offeredIds} onClose={() => setOfferedIds(null)} />}
    </>
  );
}

function Lending({
  clickerIds,
  onClose,
}: {
  clickerIds: string[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { session, state } = useLive();
  const [clickerId, setClickerId] = useState(clickerIds.length === 1 ? clickerIds[0] : undefined);

  if (clickerId === undefined) {
    return (
      <Picker title={t('strays.which')} onClose={onClose}>
        <List
          items={clickerIds}
          keyOf={(id) => id}
          renderItem={(id) => (
            <ListRow
              start={<IconBadge icon={Radio} />}
              title={describe(id, state, t)}
              onPress={() => setClickerId(id)}
            />
          )}
        />
      </Picker>
    );
  }

  const owner = absentOwnerOf(clickerId, state);
  const others = state.roster.filter((pupil) => pupil !== owner);
  return (
    <Picker
      title={t('clickers.whoHas', { name: numberInKit(state.kit, clickerId) ?? clickerId })}
      onClose={onClose}
      onBack={clickerIds.length > 1 ? () => setClickerId(undefined) : undefined}
    >
      <PupilSearch
        pupils={owner ? [owner, ...others] : others}
        detailOf={(pupil) =>
          state.plan.absentIds.includes(pupil.id) ? t('strays.willBePresent') : undefined
        }
        onPick={(pupil) => {
          session.apply((current) => lendClicker(current, { clickerId, enrollmentId: pupil.id }));
          onClose();
        }}
      />
    </Picker>
  );
}

function absentOwnerOf(clickerId: string, { roster, holders }: LiveState): Enrollment | undefined {
  return roster.find((pupil) => pupil.id === holders.get(clickerId));
}

function describe(clickerId: string, state: LiveState, t: TFunction): string {
  const name = numberInKit(state.kit, clickerId) ?? clickerId;
  return absentOwnerOf(clickerId, state)
    ? t('strays.absent', { name })
    : t('strays.unpaired', { name });
}
