import { lazy } from 'react';
import { ClassTimerScreen } from '../features/class-kit/ClassTimerScreen';
import { GroupsScreen } from '../features/class-kit/GroupsScreen';
import { NamePickerScreen } from '../features/class-kit/NamePickerScreen';
import { ProScreen } from '../features/class-kit/ProScreen';
import { ScoreboardScreen } from '../features/class-kit/ScoreboardScreen';
import { GameScreen } from '../features/games/GameScreen';
import { Stack } from './navigators';

// It imports the question bank, which is too large to load while the app starts.
const GameSetupScreen = lazy(() => import('../features/games/GameSetupScreen'));

/** For a projector. */
const TURNS = { orientation: 'default' } as const;

/** The class kit and the games. The first is the only way to the rest, and holds the lock. */
export const proScreens = (
  <>
    <Stack.Screen name="Pro" component={ProScreen} options={TURNS} />
    <Stack.Screen name="NamePicker" component={NamePickerScreen} options={TURNS} />
    <Stack.Screen name="Groups" component={GroupsScreen} options={TURNS} />
    <Stack.Screen name="ClassTimer" component={ClassTimerScreen} options={TURNS} />
    <Stack.Screen name="Scoreboard" component={ScoreboardScreen} options={TURNS} />
    <Stack.Screen name="GameSetup" component={GameSetupScreen} />
    <Stack.Screen name="Game" component={GameScreen} options={{ gestureEnabled: false }} />
  </>
);
