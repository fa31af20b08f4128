import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState, useRetainedAppState } from './useApp';

/**
 * Selects the production or day that a screen shows, and closes the screen once that is deleted. Returns its last
 * value, which is undefined if it was deleted before the screen opened.
 */
export function useScreenEntity(selector) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDeleted = useAppState((state) => !selector(state));

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return useRetainedAppState(selector);
}
