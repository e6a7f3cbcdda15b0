import { lazy } from 'react';
import { WorkScreen } from '../features/homework/WorkScreen';
import { Stack } from './navigators';

// These import the question bank, which is too large to load while the app starts.
const PracticeSubjectScreen = lazy(() => import('../features/practice/PracticeSubjectScreen'));
const PracticeChapterScreen = lazy(() => import('../features/practice/PracticeChapterScreen'));

/** The screens that students and parents both have. */
export const familyScreens = (
  <>
    <Stack.Screen name="Work" component={WorkScreen} />
    <Stack.Screen name="PracticeSubject" component={PracticeSubjectScreen} />
    <Stack.Screen name="PracticeChapter" component={PracticeChapterScreen} />
  </>
);
