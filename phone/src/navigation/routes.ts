import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

interface NamedPlace {
  path: CurriculumPath;
  name: string;
}

/** Every screen and its parameters. Each navigator registers those that its user may open. */
export type Routes = {
  ChooseAccount: undefined;
  EnterPin: { userId: string };
  SignIn: undefined;
  SignUp: undefined;
  UseSlip: undefined;
  ForgotPassword: undefined;
  ResetPassword: { email: string };

  Tabs: undefined;
  Classes: undefined;
  Library: undefined;
  Home: undefined;
  Children: undefined;
  School: undefined;
  Staff: undefined;
  More: undefined;

  NewClass: undefined;
  Class: { classId: string };
  EditClass: { classId: string };
  AddPupils: { classId: string };
  Pupil: { enrollmentId: string };
  ClassAccess: { classId: string };
  Merge: { enrollmentId: string };
  ResetPupilPassword: { enrollmentId: string };

  ScanClickers: { classId: string };
  Kit: undefined;
  NumberKit: undefined;

  NewQuiz: undefined;
  EditQuiz: { quizId: string };

  /** With a class, a quiz made from the bank goes straight on to be started in it. */
  Bank: { classId?: string; board?: string; grade?: number };
  BankSubject: NamedPlace & { classId?: string };
  BankChapter: NamedPlace & { classId?: string };
  EditOutline: NamedPlace;
  AddItem: { parent: CurriculumPath };
  EditItem: { parent: CurriculumPath; item: OutlineItem };
  OwnBoards: undefined;

  ChooseQuiz: { classId: string };
  Ready: { classId: string; quizId: string };
  QuickPoll: { classId: string };
  Live: { onTv: boolean };
  Summary: { sessionId: string };

  Invite: undefined;
  JoinClass: undefined;
  Parents: undefined;
  AddChild: undefined;
  Child: { studentId: string };

  Account: undefined;
  Profile: undefined;
  VerifyEmail: { email: string };
  ChangePassword: undefined;
  SetPin: { thenSwitch: boolean };
  Export: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  Sync: undefined;
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation: () => NativeStackNavigationProp<Routes> = useNavigation;
