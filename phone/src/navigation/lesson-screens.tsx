import { lazy } from 'react';
import { SimulationsScreen } from '../features/simulations/SimulationsScreen';
import { Stack } from './navigators';

// Few launches need these, or the libraries that they import.
const SharedNoteScreen = lazy(() => import('../features/whiteboard/sharing/SharedNoteScreen'));
const SimulationScreen = lazy(() => import('../features/simulations/SimulationScreen'));

/** A sideways drag must not go back, and the phone may be turned for a projector. */
export const CANVAS_OPTIONS = { gestureEnabled: false, orientation: 'default' } as const;

/** The screens that teachers and students both have. */
export const lessonScreens = (
  <>
    <Stack.Screen name="SharedNote" component={SharedNoteScreen} options={CANVAS_OPTIONS} />
    <Stack.Screen name="Simulations" component={SimulationsScreen} />
    <Stack.Screen name="Simulation" component={SimulationScreen} options={CANVAS_OPTIONS} />
  </>
);
