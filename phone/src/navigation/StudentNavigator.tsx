import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentsScreen } from '../features/family/ParentsScreen';
import { MoreScreen } from '../features/settings/MoreScreen';
import { HomeScreen } from '../features/student/HomeScreen';
import { JoinClassScreen } from '../features/student/JoinClassScreen';
import { Ellipsis, House } from '../ui/icons';
import { commonScreens } from './common-screens';
import { Stack, STACK_OPTIONS, Tab, TabNavigator, tabOptions } from './navigators';

export function StudentNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={StudentTabs} />
      <Stack.Screen name="JoinClass" component={JoinClassScreen} />
      <Stack.Screen name="Parents" component={ParentsScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}

function StudentTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('student.home'), House)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('more.title'), Ellipsis)}
      />
    </TabNavigator>
  );
}
