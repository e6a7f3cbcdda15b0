import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { PickerField } from '../../ui/form/PickerField';
import { List } from '../../ui/List';
import { Loading } from '../../ui/Loading';
import { Picker } from '../../ui/Picker';
import { type ListedClass, readClasses } from '../classes/classes';
import { ClassRow } from '../classes/ClassRow';

interface Props {
  /** The class that is being filled, so not on offer. */
  classId: string;
  value: ListedClass | null;
  onChange: (other: ListedClass) => void;
}

export function OtherClassField({ classId, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const classes = useRead(readClasses);
  const [picking, setPicking] = useState(false);

  function pick(other: ListedClass): void {
    setPicking(false);
    onChange(other);
  }

  return (
    <>
      <PickerField
        label={t('roster.copyFrom')}
        value={value?.name ?? ''}
        error={undefined}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Picker title={t('roster.copyFrom')} onClose={() => setPicking(false)}>
          <List
            items={
              classes.data?.filter((other) => other.id !== classId && other.pupilCount > 0) ?? []
            }
            keyOf={(other) => other.id}
            renderItem={(other) => <ClassRow listed={other} onPress={() => pick(other)} />}
            empty={
              classes.data ? (
                <EmptyState
                  title={t('roster.noOtherClass')}
                  detail={t('roster.noOtherClassDetail')}
                />
              ) : (
                <Loading query={classes} />
              )
            }
          />
        </Picker>
      )}
    </>
  );
}
