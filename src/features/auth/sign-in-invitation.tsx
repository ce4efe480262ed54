import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';

import { useRequestSignIn } from './use-request-sign-in';

interface SignInInvitationProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The guest state of a screen that needs an account. */
export function SignInInvitation(props: SignInInvitationProps) {
  const requestSignIn = useRequestSignIn();
  return <EmptyState {...props} action={{ label: 'Sign in', onPress: () => requestSignIn() }} />;
}
