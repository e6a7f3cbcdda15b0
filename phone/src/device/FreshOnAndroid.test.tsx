import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { Platform, Text } from 'react-native';
import { FreshOnAndroid } from './FreshOnAndroid';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => undefined) }));
jest.mock('expo-notifications', () => ({ getLastNotificationResponse: () => null }));

test('only Android reloads when the app is shown a second time', () => {
  const app = (
    <FreshOnAndroid>
      <Text>Classes</Text>
    </FreshOnAndroid>
  );
  render(app);
  screen.unmount();

  render(app);

  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
