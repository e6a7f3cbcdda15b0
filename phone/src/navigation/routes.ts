import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every screen and its parameters. Each navigator registers those that its user may open. */
export type Routes = {
  SignIn: undefined;
  SignUp: undefined;

  Tabs: undefined;
  Classes: undefined;
  Library: undefined;
  More: undefined;

  NewClass: undefined;
  Class: { classId: string };
  EditClass: { classId: string };
  AddPupils: { classId: string };
  Pupil: { enrollmentId: string };

  ScanClickers: { classId: string };
  Kit: undefined;
  NumberKit: undefined;

  NewQuiz: undefined;
  EditQuiz: { quizId: string };

  ChooseQuiz: { classId: string };
  Ready: { classId: string; quizId: string };
  QuickPoll: { classId: string };
  Live: { onTv: boolean };
  Summary: { sessionId: string };

  Settings: undefined;
  Sync: undefined;
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation: () => NativeStackNavigationProp<Routes> = useNavigation;
