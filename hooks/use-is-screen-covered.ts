import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** True while the screen is behind another one that opened after `isEnabled` became true. */
export function useIsScreenCovered(isEnabled: boolean): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isEnabled || !navigation) return undefined;
    const removeBlurListener = navigation.addListener('blur', () => setIsCovered(true));
    const removeFocusListener = navigation.addListener('focus', () => setIsCovered(false));
    return () => {
      removeBlurListener();
      removeFocusListener();
      setIsCovered(false);
    };
  }, [isEnabled, navigation]);

  return isCovered;
}
