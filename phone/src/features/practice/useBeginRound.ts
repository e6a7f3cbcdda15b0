import { type Routes, useAppNavigation } from '../../navigation/routes';

/** Begins a student's own round, or with a child's name, one that a parent plays with that child. */
export function useBeginRound(childName?: string): (round: Routes['Round']) => void {
  const navigation = useAppNavigation();
  return (round) =>
    childName
      ? navigation.navigate('Together', { ...round, childName })
      : navigation.navigate('Round', round);
}
