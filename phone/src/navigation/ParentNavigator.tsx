import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddChildScreen, ChildrenScreen, ChildScreen } from '../features/family/ChildrenScreens';
import { MoreScreen } from '../features/settings/MoreScreen';
import { Backpack, Ellipsis } from '../ui/icons';
import { commonScreens } from './common-screens';
import { Stack, STACK_OPTIONS, Tab, TabNavigator, tabOptions } from './navigators';

export function ParentNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="Child" component={ChildScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}

function ParentTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tab.Screen
        name="Children"
        component={ChildrenScreen}
        options={tabOptions(t('family.children'), Backpack)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('more.title'), Ellipsis)}
      />
    </TabNavigator>
  );
}
