import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './theme';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
