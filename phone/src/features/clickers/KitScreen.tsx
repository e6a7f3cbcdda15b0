import type { KitClicker } from '@clicker/core/rows/kit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListOrdered, Trash } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readKit, removeFromKit } from './kit';

export function KitScreen({ navigation }: ScreenProps<'Kit'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const kit = useRead(readKit);
  const remove = useWrite(removeFromKit);
  if (!kit.data) return <LoadingScreen query={kit} />;

  function confirmRemoval({ number, clickerId }: KitClicker): void {
    confirm({
      title: t('kit.removeTitle', { number }),
      message: t('kit.removeMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => remove.mutate(clickerId),
    });
  }

  return (
    <Screen
      top={<BackBar title={t('kit.title')} detail={t('kit.count', { count: kit.data.length })} />}
      scrolls={false}
      footer={
        <Button
          icon={ListOrdered}
          label={t('kit.number')}
          onPress={() => navigation.navigate('NumberKit')}
        />
      }
    >
      <List
        items={kit.data}
        keyOf={(clicker) => clicker.clickerId}
        renderItem={(clicker) => (
          <ListRow
            start={<NumberBadge number={clicker.number} />}
            title={clicker.clickerId}
            end={
              <IconButton
                icon={Trash}
                label={t('kit.remove', { number: clicker.number })}
                onPress={() => confirmRemoval(clicker)}
              />
            }
          />
        )}
        empty={<EmptyState title={t('kit.empty')} detail={t('kit.why')} />}
      />
    </Screen>
  );
}
