import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { School } from '../../ui/icons';
import { useProfile } from '../settings/useProfile';

/** Shown to a teacher or principal who has been removed from their school. */
export function NoSchoolBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useProfile().data?.user.schoolId !== null) return null;

  return (
    <Banner icon={School} message={t('staff.noSchool')}>
      <Button
        kind="plain"
        label={t('staff.join')}
        onPress={() => navigation.navigate('JoinSchool')}
      />
    </Banner>
  );
}
