import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { SignInForm } from './SignInForm';

/** For when the server no longer takes this phone's tokens. Everything else goes on working. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen top={<BackBar title={t('account.signInAgain')} />}>
      <Column padded>
        <SignInForm onRenewed={() => navigation.goBack()} />
      </Column>
    </Screen>
  );
}
