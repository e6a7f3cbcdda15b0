import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptScreen } from '../features/attempts/AttemptScreen';
import { Timekeeper } from '../features/attempts/Timekeeper';
import { ParentsScreen } from '../features/family/ParentsScreen';
import { FlashcardsScreen } from '../features/flashcards/FlashcardsScreen';
import { HomeworkScreen } from '../features/homework/HomeworkScreen';
import { MoreScreen } from '../features/settings/MoreScreen';
import { HomeScreen } from '../features/student/HomeScreen';
import { JoinClassScreen } from '../features/student/JoinClassScreen';
import { MyClassesScreen } from '../features/student/MyClassesScreen';
import { ConversationScreen } from '../features/tutor/ConversationScreen';
import { TutorScreen } from '../features/tutor/TutorScreen';
import { BookOpen, ChartLine, House, MessageCircle, NotebookPen } from '../ui/icons';
import { commonScreens } from './common-screens';
import { familyScreens } from './family-screens';
import { lessonScreens } from './lesson-screens';
import { Stack, StackNavigator, Tab, TabNavigator, tabOptions } from './navigators';

// These import the question bank, which is too large to load while the app starts.
const CertificateIssuer = lazy(() => import('../features/certificates/CertificateIssuer'));
const MasteryScreen = lazy(() => import('../features/progress/MasteryScreen'));
const MockResultScreen = lazy(() => import('../features/mock-tests/MockResultScreen'));
const MockTestScreen = lazy(() => import('../features/mock-tests/MockTestScreen'));
const PracticeScreen = lazy(() => import('../features/practice/PracticeScreen'));
const ProgressScreen = lazy(() => import('../features/progress/ProgressScreen'));
const RoundScreen = lazy(() => import('../features/practice/RoundScreen'));

export function StudentNavigator(): ReactNode {
  return (
    <>
      <StackNavigator>
        <Stack.Screen name="Tabs" component={StudentTabs} />
        <Stack.Screen name="Round" component={RoundScreen} />
        <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
        <Stack.Screen name="MockTest" component={MockTestScreen} />
        <Stack.Screen name="MockResult" component={MockResultScreen} />
        <Stack.Screen name="Attempt" component={AttemptScreen} />
        <Stack.Screen name="Mastery" component={MasteryScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="More" component={MoreScreen} />
        <Stack.Screen name="MyClasses" component={MyClassesScreen} />
        <Stack.Screen name="JoinClass" component={JoinClassScreen} />
        <Stack.Screen name="Parents" component={ParentsScreen} />
        {lessonScreens}
        {familyScreens}
        {commonScreens}
      </StackNavigator>
      <Timekeeper />
      <Suspense>
        <CertificateIssuer />
      </Suspense>
    </>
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
        name="Practice"
        component={PracticeScreen}
        options={tabOptions(t('practice.title'), BookOpen)}
      />
      <Tab.Screen
        name="Tutor"
        component={TutorScreen}
        options={tabOptions(t('tutor.title'), MessageCircle)}
      />
      <Tab.Screen
        name="Homework"
        component={HomeworkScreen}
        options={tabOptions(t('homework.title'), NotebookPen)}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={tabOptions(t('progress.title'), ChartLine)}
      />
    </TabNavigator>
  );
}
