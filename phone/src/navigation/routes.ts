import type { Game } from '@clicker/core/class-kit/games';
import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { Purpose } from '@clicker/core/homework/attempt';
import type { Course } from '@clicker/core/rows/course';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import type { ShownQuestion } from '@clicker/core/rows/question';
import type { SimulationId } from '@clicker/core/simulations/catalogue';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ChapterOrder } from '../features/assign/plan';
import type { Room } from '../features/class-kit/class-kit';
import type { Filter } from '../features/dashboard/dashboard';
import type { QuestionForm } from '../features/editor/question-form';
import type { GamePlan } from '../features/games/game-session';
import type { Period } from '../features/insights/period';
import type { Draw } from '../features/practice/draw';

/** Why the question bank was opened. With none of these, it makes a quiz for the library. */
export interface BankUse {
  /** To make a quiz and start it in this class. */
  classId?: string;
  /** To add questions to the quiz in the editor, which has room for so many more. */
  editing?: { quizId: string; room: number };
  /** To put one question on this whiteboard. */
  noteId?: string;
}

interface NamedPlace {
  path: CurriculumPath;
  name: string;
}

interface PracticePlace {
  course: Course;
  name: string;
  /** Set when a parent is choosing what to practise with this child. */
  childName?: string;
}

interface RoundChoice extends Pick<Draw, 'course' | 'topicIds' | 'difficulty' | 'language'> {
  title: string;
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
  Whiteboard: undefined;
  Insights: undefined;
  Home: undefined;
  Practice: undefined;
  Tutor: undefined;
  Homework: undefined;
  Progress: undefined;
  Children: undefined;
  Inbox: undefined;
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

  /** For an id that is not yet a quiz's, it begins one. */
  EditQuiz: { quizId: string; folderId?: string; isExam?: boolean; fromBank?: QuestionForm[] };
  QuizActions: { quizId: string };
  SearchQuizzes: { classId?: string };
  Folder: { folderId: string; classId?: string };
  Folders: undefined;
  EditFolder: { id?: string; name?: string };
  Import: { folderId?: string };
  QuizAssistant: { folderId?: string };

  Plans: undefined;
  NewPlan: undefined;
  Plan: { planId: string };
  EditPlan: { planId: string };

  /** For an id that is not yet a note's, it begins one. */
  Board: { noteId: string; question?: ShownQuestion };
  NoteActions: { noteId: string };
  SharedNote: undefined;
  Simulations: undefined;
  Simulation: { id: SimulationId };

  Pro: { classId?: string };
  NamePicker: Room;
  Groups: Room;
  Scoreboard: Room;
  ClassTimer: undefined;
  GameSetup: Room & { game: Game };
  Game: { plan: GamePlan };

  Bank: { use: BankUse; board?: string; grade?: number };
  BankSubject: NamedPlace & { use: BankUse };
  BankChapter: NamedPlace & { use: BankUse };
  EditOutline: NamedPlace;
  AddItem: { parent: CurriculumPath };
  EditItem: { parent: CurriculumPath; item: OutlineItem };
  OwnBoards: { use: BankUse };

  ChooseQuiz: { classId: string };
  Ready: { classId: string; quizId: string };
  QuickPoll: { classId: string };
  Live: undefined;
  Summary: { sessionId: string; mirrored?: boolean };

  ClassInsights: { classId: string };
  TopicInsights: { classId: string; topicId: string; period: Period };
  PupilInsights: { enrollmentId: string; period: Period };
  AiSummary: { classId: string; enrollmentId?: string; period: Period; name: string };
  Review: { activityId: string; mirrored?: boolean };
  Question: { activityId: string; questionId: string; mirrored?: boolean };
  Reports: { classId: string; period: Period };
  SchoolClass: { classId: string; period: Period };
  SchoolReports: Filter;

  Assign: { classId: string; quizId?: string; focus?: ChapterOrder['chapter'] };
  Assignment: { assignmentId: string };
  AssignmentActions: { assignmentId: string };
  PupilsWork: { assignmentId: string; enrollmentId: string };
  Work: { assignmentId: string; studentId?: string };
  Attempt: { attemptId: string; kind: Purpose['kind'] };

  PracticeSubject: PracticePlace;
  PracticeChapter: PracticePlace & { chapterKey: string };
  Round: RoundChoice;
  ChooseTogether: { studentId: string };
  Together: RoundChoice & { childName: string };
  Flashcards: undefined;
  MockTest: Omit<Course, 'subject'>;
  MockResult: { sheetId: string };
  /** For an id that is not yet a conversation's, it begins one. */
  Conversation: { conversationId: string; material?: string; language?: string | null };
  Mastery: { course: Course; subjectName: string };

  Invite: undefined;
  JoinSchool: undefined;
  MyClasses: undefined;
  JoinClass: undefined;
  Parents: undefined;
  AddChild: undefined;
  Child: { studentId: string };

  Language: undefined;
  Account: undefined;
  Profile: undefined;
  VerifyEmail: { email: string };
  ChangePassword: undefined;
  SetPin: { thenSwitch: boolean };
  Export: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  ActivityImage: undefined;
  Sync: undefined;
  SignInAgain: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation: () => NativeStackNavigationProp<Routes> = useNavigation;
