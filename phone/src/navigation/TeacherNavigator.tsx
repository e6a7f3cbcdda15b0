import { lazy, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityImageScreen } from '../features/activity-image/ActivityImageScreen';
import { AssignmentActionsScreen } from '../features/assignments/AssignmentActionsScreen';
import { AssignmentScreen } from '../features/assignments/AssignmentScreen';
import { PupilsWorkScreen } from '../features/assignments/PupilsWorkScreen';
import { ClassesScreen } from '../features/classes/ClassesScreen';
import { ClassScreen } from '../features/classes/ClassScreen';
import { EditClassScreen } from '../features/classes/EditClassScreen';
import { NewClassScreen } from '../features/classes/NewClassScreen';
import { KitScreen } from '../features/clickers/KitScreen';
import { NumberKitScreen } from '../features/clickers/NumberKitScreen';
import { ScanClickersScreen } from '../features/clickers/ScanClickersScreen';
import { EditQuizScreen } from '../features/editor/EditQuizScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import { EditPlanScreen } from '../features/lesson-plans/EditPlanScreen';
import { NewPlanScreen } from '../features/lesson-plans/NewPlanScreen';
import { PlansScreen } from '../features/lesson-plans/PlansScreen';
import { EditFolderScreen } from '../features/library/EditFolderScreen';
import { FolderScreen } from '../features/library/FolderScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { QuizActionsScreen } from '../features/library/QuizActionsScreen';
import { SearchQuizzesScreen } from '../features/library/SearchQuizzesScreen';
import { ChooseQuizScreen } from '../features/live/ChooseQuizScreen';
import { LiveScreen } from '../features/live/LiveScreen';
import { QuickPollScreen } from '../features/live/QuickPollScreen';
import { ReadyScreen } from '../features/live/ReadyScreen';
import { ClassAccessScreen } from '../features/pupil-accounts/ClassAccessScreen';
import { MergeScreen } from '../features/pupil-accounts/MergeScreen';
import { ResetPupilPasswordScreen } from '../features/pupil-accounts/ResetPupilPasswordScreen';
import { QuizAssistantScreen } from '../features/quiz-assistant/QuizAssistantScreen';
import { SummaryScreen } from '../features/results/SummaryScreen';
import { AddPupilsScreen } from '../features/roster/AddPupilsScreen';
import { PupilScreen } from '../features/roster/PupilScreen';
import { MoreScreen } from '../features/settings/MoreScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { AiSummaryScreen } from '../features/summaries/AiSummaryScreen';
import { NoteActionsScreen } from '../features/whiteboard/NoteActionsScreen';
import { NotesScreen } from '../features/whiteboard/NotesScreen';
import { ChartLine, Ellipsis, Library, Presentation, Users } from '../ui/icons';
import { commonScreens } from './common-screens';
import { insightScreens } from './insight-screens';
import { CANVAS_OPTIONS, lessonScreens } from './lesson-screens';
import {
  Stack,
  StackNavigator,
  Tab,
  TabNavigator,
  tabOptions,
  uncontainedLayout,
} from './navigators';
import { proScreens } from './pro-screens';
import { staffScreens } from './staff-screens';

// These import the question bank, MathJax or Reanimated, which are too large to load while the app starts.
const AssignScreen = lazy(() => import('../features/assign/AssignScreen'));
const BoardScreen = lazy(() => import('../features/whiteboard/BoardScreen'));
const FoldersScreen = lazy(() => import('../features/library/FoldersScreen'));
const PlanScreen = lazy(() => import('../features/lesson-plans/PlanScreen'));

export function TeacherNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={TeacherTabs} />
      <Stack.Screen name="NewClass" component={NewClassScreen} />
      <Stack.Screen name="Class" component={ClassScreen} />
      <Stack.Screen name="EditClass" component={EditClassScreen} />
      <Stack.Screen name="AddPupils" component={AddPupilsScreen} />
      <Stack.Screen name="Pupil" component={PupilScreen} />
      <Stack.Screen name="ClassAccess" component={ClassAccessScreen} />
      <Stack.Screen name="Merge" component={MergeScreen} />
      <Stack.Screen name="ResetPupilPassword" component={ResetPupilPasswordScreen} />
      <Stack.Screen name="ScanClickers" component={ScanClickersScreen} />
      <Stack.Screen name="Kit" component={KitScreen} />
      <Stack.Screen name="NumberKit" component={NumberKitScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="Folders" component={FoldersScreen} />
      <Stack.Screen name="EditFolder" component={EditFolderScreen} />
      <Stack.Screen name="SearchQuizzes" component={SearchQuizzesScreen} />
      <Stack.Screen name="QuizActions" component={QuizActionsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="QuizAssistant" component={QuizAssistantScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="NewPlan" component={NewPlanScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="EditPlan" component={EditPlanScreen} />
      <Stack.Screen name="Board" component={BoardScreen} options={CANVAS_OPTIONS} />
      <Stack.Screen name="NoteActions" component={NoteActionsScreen} />
      <Stack.Screen name="AiSummary" component={AiSummaryScreen} />
      <Stack.Screen name="EditQuiz" component={EditQuizScreen} />
      <Stack.Screen name="ChooseQuiz" component={ChooseQuizScreen} />
      <Stack.Screen name="Ready" component={ReadyScreen} />
      <Stack.Screen name="QuickPoll" component={QuickPollScreen} />
      <Stack.Screen
        name="Live"
        component={LiveScreen}
        layout={uncontainedLayout}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="Assign" component={AssignScreen} />
      <Stack.Screen name="Assignment" component={AssignmentScreen} />
      <Stack.Screen name="AssignmentActions" component={AssignmentActionsScreen} />
      <Stack.Screen name="PupilsWork" component={PupilsWorkScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ActivityImage" component={ActivityImageScreen} />
      {proScreens}
      {lessonScreens}
      {insightScreens}
      {staffScreens}
      {commonScreens}
    </StackNavigator>
  );
}

function TeacherTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tab.Screen
        name="Classes"
        component={ClassesScreen}
        options={tabOptions(t('classes.title'), Users)}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={tabOptions(t('library.title'), Library)}
      />
      <Tab.Screen
        name="Whiteboard"
        component={NotesScreen}
        options={tabOptions(t('whiteboard.title'), Presentation)}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={tabOptions(t('insights.title'), ChartLine)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={tabOptions(t('more.title'), Ellipsis)}
      />
    </TabNavigator>
  );
}
