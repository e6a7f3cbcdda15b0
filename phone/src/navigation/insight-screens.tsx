import { lazy } from 'react';
import { PupilInsightsScreen } from '../features/insights/PupilInsightsScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { QuestionScreen } from '../features/review/QuestionScreen';
import { Stack } from './navigators';

// These import the question bank, which is too large to load while the app starts.
const ClassInsightsScreen = lazy(() => import('../features/insights/ClassInsightsScreen'));
const ReviewScreen = lazy(() => import('../features/review/ReviewScreen'));
const TopicInsightsScreen = lazy(() => import('../features/insights/TopicInsightsScreen'));

export const insightScreens = (
  <>
    <Stack.Screen name="ClassInsights" component={ClassInsightsScreen} />
    <Stack.Screen name="TopicInsights" component={TopicInsightsScreen} />
    <Stack.Screen name="PupilInsights" component={PupilInsightsScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Question" component={QuestionScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
  </>
);
