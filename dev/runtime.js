import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';
export const isExpoGo = isRunningInExpoGo();
