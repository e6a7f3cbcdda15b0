import { lazy } from 'react';
import { EditItemScreen } from '../features/curriculum/EditItemScreen';
import { OwnBoardsScreen } from '../features/curriculum/OwnBoardsScreen';
import { InviteScreen } from '../features/school/InviteScreen';
import { JoinSchoolScreen } from '../features/school/JoinSchoolScreen';
import { Stack } from './navigators';

// These import the question bank, which is too large to load while the app starts.
const BankScreen = lazy(() => import('../features/bank/BankScreen'));
const BankSubjectScreen = lazy(() => import('../features/bank/BankSubjectScreen'));
const BankChapterScreen = lazy(() => import('../features/bank/BankChapterScreen'));
const EditOutlineScreen = lazy(() => import('../features/curriculum/EditOutlineScreen'));
const AddItemScreen = lazy(() => import('../features/curriculum/AddItemScreen'));

/** The screens that teachers and principals both have. */
export const staffScreens = (
  <>
    <Stack.Screen name="Bank" component={BankScreen} />
    <Stack.Screen name="BankSubject" component={BankSubjectScreen} />
    <Stack.Screen name="BankChapter" component={BankChapterScreen} />
    <Stack.Screen name="EditOutline" component={EditOutlineScreen} />
    <Stack.Screen name="AddItem" component={AddItemScreen} />
    <Stack.Screen name="EditItem" component={EditItemScreen} />
    <Stack.Screen name="OwnBoards" component={OwnBoardsScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="JoinSchool" component={JoinSchoolScreen} />
  </>
);
