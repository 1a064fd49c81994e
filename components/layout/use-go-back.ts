import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen. It does nothing once the screen lost focus, so a double tap closes one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
