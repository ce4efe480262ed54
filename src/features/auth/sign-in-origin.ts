import { router, useGlobalSearchParams, useSegments, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { goBack } from '@/components/ui/detail-header';
import { defineStoredValue, useStoredValueHandle } from '@/storage/stored-value';

import { postSignInActionSchema, useSetPendingAction } from './post-sign-in-action';
import { useSession } from './session-context';

const signInReasonSchema = z.union([postSignInActionSchema, z.object({ type: z.literal('expired') })]);

export type SignInReason = z.infer<typeof signInReasonSchema>;

/** Where and why Sign-in opened. It is stored because Android may end the process while the user reads mail. */
export const SIGN_IN_ORIGIN = defineStoredValue({
  name: 'signInOrigin',
  scope: 'untilSignOut',
  schema: z
    .object({
      route: z.object({ pathname: z.string(), params: z.record(z.string(), z.unknown()) }),
      reason: signInReasonSchema.optional(),
    })
    .nullable(),
  defaultValue: null,
});

export function useOpenSignIn(): (reason?: SignInReason) => void {
  const storedOrigin = useStoredValueHandle(SIGN_IN_ORIGIN);
  // The route's pattern, such as /asset/[assetId]; `params` holds its values.
  const pathname = `/${useSegments().join('/')}`;
  const params = useGlobalSearchParams();

  return (reason) => {
    // A second tap during the transition must not make Sign-in its own origin.
    if (pathname === '/sign-in') return;
    void storedOrigin.set({ route: { pathname, params }, reason });
    router.navigate('/sign-in');
  };
}

/** Once there is a session, leaves Sign-in for the screen of origin and hands it the interrupted action. */
export function useReturnToOriginWhenSignedIn(): void {
  const storedOrigin = useStoredValueHandle(SIGN_IN_ORIGIN);
  const setPendingAction = useSetPendingAction();
  const { userId } = useSession();

  const returnToOrigin = useEffectEvent((signedInUserId: string) => {
    const origin = storedOrigin.get();
    if (!origin) return goBack();
    void storedOrigin.set(null);
    // After a cold start the screen of origin is not in the stack, and `dismissTo` then replaces this one.
    router.dismissTo(origin.route as Href);
    if (origin.reason && origin.reason.type !== 'expired') {
      setPendingAction({ userId: signedInUserId, action: origin.reason });
    }
  });

  useEffect(() => {
    if (userId !== null) returnToOrigin(userId);
  }, [userId]);
}
