import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { SchoolClassScreen } from '../features/dashboard/SchoolClassScreen';
import { SchoolReportsScreen } from '../features/dashboard/SchoolReportsScreen';
import { StaffScreen } from '../features/school/StaffScreen';
import { MoreScreen } from '../features/settings/MoreScreen';
import { Ellipsis, School, Users } from '../ui/icons';
import { commonScreens } from './common-screens';
import { Stack, StackNavigator, Tab, TabNavigator, tabOptions } from './navigators';
import { staffScreens } from './staff-screens';

export function PrincipalNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={PrincipalTabs} />
      <Stack.Screen name="SchoolClass" component={SchoolClassScreen} />
      <Stack.Screen name="SchoolReports" component={SchoolReportsScreen} />
      {staffScreens}
      {commonScreens}
    </StackNavigator>
  );
}

function PrincipalTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tab.Screen
        name="School"
        component={DashboardScreen}
        options={tabOptions(t('school.title'), School)}
      />
      <Tab.Screen
        name="Staff"
        component={StaffScreen}
        options={tabOptions(t('staff.title'), Users)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('more.title'), Ellipsis)}
      />
    </TabNavigator>
  );
}
