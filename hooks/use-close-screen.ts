import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Use it after an `await`: by then `goBack` could close another screen, such as SOS. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
