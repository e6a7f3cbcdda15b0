import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAccounts } from '../accounts/useAccounts';
import { LanguageRow } from '../language/LanguageRow';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const isFirst = useStore(useAccounts().state).all.length === 0;

  return (
    <Screen top={!isFirst && <BackBar title={t('account.signIn')} />}>
      {isFirst && <EmptyState title={t('common.appName')} detail={t('account.tagline')} />}
      <Column padded gap="small">
        <SignInForm />
        <Row wraps>
          <Grow>
            <Button
              kind="tonal"
              label={t('account.signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </Grow>
          <Grow>
            <Button
              kind="tonal"
              label={t('slip.have')}
              onPress={() => navigation.navigate('UseSlip')}
            />
          </Grow>
        </Row>
      </Column>
      <LanguageRow />
    </Screen>
  );
}
