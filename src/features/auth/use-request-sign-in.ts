import type { PostSignInAction } from './post-sign-in-action';
import { useOpenSignIn } from './sign-in-origin';

/** Opens Sign-in. Afterwards the current screen returns, and `usePostSignInAction` receives `action`. */
export function useRequestSignIn(): (action?: PostSignInAction) => void {
  return useOpenSignIn();
}
