import AsyncStorage from '@react-native-async-storage/async-storage';

import { hydrateUserStores, resetUserStores } from '../../src/stores/createUserStore';

/** Discards the stores' memory and loads what they had written, as a restart of the app does. */
export async function restartUserStores() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetUserStores();
  await AsyncStorage.multiSet(storedEntries);
  await hydrateUserStores();
}
