import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain. Storage for this origin is the nearest thing.
export const { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync } = AsyncStorage;
