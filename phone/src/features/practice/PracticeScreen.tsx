import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { FlaskConical, Timer } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { FlashcardsRow } from '../flashcards/FlashcardsRow';
import { useProfile } from '../settings/useProfile';
import { SubjectList } from './SubjectList';

export default function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();

  return (
    <Screen top={<TabTop title={t('practice.title')} />} scrolls={false}>
      {profile.data ? (
        <SubjectList
          student={profile.data.user}
          renderHeader={(chosen) => (
            <>
              <FlashcardsRow />
              <IconRow
                icon={Timer}
                title={t('mock.title')}
                detail={t('mock.detail')}
                onPress={() => navigation.navigate('MockTest', chosen)}
              />
              <IconRow
                icon={FlaskConical}
                title={t('labs.title')}
                onPress={() => navigation.navigate('Simulations')}
              />
            </>
          )}
        />
      ) : (
        <Loading query={profile} />
      )}
    </Screen>
  );
}
