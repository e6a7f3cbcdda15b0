import { getStringAsync } from 'expo-clipboard';
import type { Clipboard } from './device';

export const clipboard: Clipboard = { read: () => getStringAsync() };
