import { useNavigation } from 'expo-router';

/** Returns a function that leaves the route of the calling sheet. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap would otherwise close the screen under the sheet.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
