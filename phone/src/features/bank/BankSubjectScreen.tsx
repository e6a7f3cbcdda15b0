import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { EditOutlineButton, OutlineList } from './OutlineList';

export default function BankSubjectScreen({
  route,
  navigation,
}: ScreenProps<'BankSubject'>): ReactNode {
  const { path, name, use } = route.params;
  const [board, grade] = path;
  const { t } = useTranslation();

  return (
    <Screen
      top={
        <BackBar title={name} detail={t('bank.boardAndGrade', { board, grade })}>
          <EditOutlineButton path={path} name={name} />
        </BackBar>
      }
      scrolls={false}
    >
      <OutlineList
        parent={path}
        onPick={(chapter) =>
          navigation.navigate('BankChapter', {
            path: [...path, chapter.key],
            name: chapter.name,
            use,
          })
        }
      />
    </Screen>
  );
}
