import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SignInForm } from './SignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState title={t('common.appName')} detail={t('account.tagline')} />
      <Column padded gap="small">
        <SignInForm />
        <Button
          kind="plain"
          label={t('account.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </Column>
    </Screen>
  );
}
