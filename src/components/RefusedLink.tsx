import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

/** Returns from a link that leads nowhere to the screen that was open before it. */
export function RefusedLink(): ReactNode {
  useFocusEffect(leaveScreen);
  return null;
}

function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
