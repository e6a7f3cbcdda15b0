import { useAppNavigation } from '../../navigation/routes';

/** Opens the live screen straight above its class, which is where Back from the summary leads. */
export function useGoLive(classId: string): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.reset({
      index: 2,
      routes: [{ name: 'Tabs' }, { name: 'Class', params: { classId } }, { name: 'Live' }],
    });
}
