import type { Skipped } from '@clicker/core/import/quiz-reading';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CircleAlert } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';

export function SkippedBanner({ skipped }: { skipped: Skipped[] }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (skipped.length === 0) return null;

  const title = t('import.skipped', { count: skipped.length });
  return (
    <>
      <Banner icon={CircleAlert} message={title}>
        <Button kind="plain" label={t('import.seeWhy')} onPress={() => setOpen(true)} />
      </Banner>
      {open && (
        <Picker title={title} onClose={() => setOpen(false)}>
          <List
            items={[...skipped.entries()]}
            keyOf={([index]) => String(index)}
            renderItem={([, { place, reason, text }]) => (
              <ListRow
                title={t(`import.places.${place.unit}`, {
                  number: place.number,
                  reason: t(`import.reasons.${reason}`),
                })}
                detail={text}
              />
            )}
          />
        </Picker>
      )}
    </>
  );
}
