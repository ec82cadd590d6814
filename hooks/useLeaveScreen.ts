import { useNavigation } from 'expo-router';

import { navigateBack } from '@/utils/navigate-back';

/** Returns a function that goes back after a request, unless the user has left the screen meanwhile. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
