import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// There is no native scroll view for a list that is dragged, and Reanimated warns at each render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
