import { BankChapterScreen } from '../features/bank/BankChapterScreen';
import { BankScreen } from '../features/bank/BankScreen';
import { BankSubjectScreen } from '../features/bank/BankSubjectScreen';
import { AddItemScreen } from '../features/curriculum/AddItemScreen';
import { EditItemScreen } from '../features/curriculum/EditItemScreen';
import { EditOutlineScreen } from '../features/curriculum/EditOutlineScreen';
import { OwnBoardsScreen } from '../features/curriculum/OwnBoardsScreen';
import { InviteScreen } from '../features/school/InviteScreen';
import { Stack } from './navigators';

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
  </>
);
