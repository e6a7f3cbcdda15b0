import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddChildScreen, ChildrenScreen } from '../features/family/ChildrenScreens';
import { ChildScreen } from '../features/family/ChildScreen';
import { readInbox } from '../features/inbox/inbox';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { useOpenTappedAlert } from '../features/inbox/tapped-alerts';
import { MoreScreen } from '../features/settings/MoreScreen';
import { useRead } from '../store/hooks';
import { Backpack, Bell, Ellipsis } from '../ui/icons';
import { commonScreens } from './common-screens';
import { familyScreens } from './family-screens';
import { Stack, StackNavigator, Tab, TabNavigator, tabOptions } from './navigators';

// These import the question bank, which is too large to load while the app starts.
const ChooseTogetherScreen = lazy(() => import('../features/practice/ChooseTogetherScreen'));
const TogetherScreen = lazy(() => import('../features/practice/TogetherScreen'));

export function ParentNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="Child" component={ChildScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="ChooseTogether" component={ChooseTogetherScreen} />
      <Stack.Screen name="Together" component={TogetherScreen} />
      {familyScreens}
      {commonScreens}
    </StackNavigator>
  );
}

function ParentTabs(): ReactNode {
  const { t } = useTranslation();
  const unread = useRead(readInbox).data?.filter(({ opened }) => !opened) ?? [];
  const tabBarBadge = unread.length > 0 ? unread.length : undefined;
  useOpenTappedAlert();

  return (
    <TabNavigator>
      <Tab.Screen
        name="Children"
        component={ChildrenScreen}
        options={tabOptions(t('family.children'), Backpack)}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ ...tabOptions(t('inbox.title'), Bell), tabBarBadge }}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('more.title'), Ellipsis)}
      />
    </TabNavigator>
  );
}
