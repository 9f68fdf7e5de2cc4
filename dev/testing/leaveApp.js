import { act } from '@testing-library/react-native';

/** Gives the app `status`, and makes it active again when the clock has moved by `durationMs`. */
export async function leaveApp(services, durationMs, status = 'background') {
  await act(async () => services.appState.emit(status));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await act(async () => services.appState.emit('active'));
  Date.now.mockRestore();
}
