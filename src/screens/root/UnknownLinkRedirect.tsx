import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function UnknownLinkRedirect(): ReactNode {
  return <Redirect href="/" />;
}
