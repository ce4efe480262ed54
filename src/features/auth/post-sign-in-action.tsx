import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { z } from 'zod';

import type { RatedAsset } from '@/api/types';

import { useSession } from './session-context';

export const postSignInActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('star'), asset: z.custom<RatedAsset>((asset) => asset instanceof Object) }),
  z.object({ type: z.literal('purchase'), planId: z.string() }),
  z.object({ type: z.literal('restore') }),
]);

/** What a guest was doing when Sign-in opened. */
export type PostSignInAction = z.infer<typeof postSignInActionSchema>;

interface PendingAction {
  userId: string;
  action: PostSignInAction;
}

const PendingActionContext = createContext<PendingAction | null>(null);
const SetPendingActionContext = createContext<(pendingAction: PendingAction | null) => void>(() => {});

export function PostSignInActionProvider({ children }: { children: ReactNode }) {
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  return (
    <SetPendingActionContext value={setPendingAction}>
      <PendingActionContext value={pendingAction}>{children}</PendingActionContext>
    </SetPendingActionContext>
  );
}

export function useSetPendingAction() {
  return use(SetPendingActionContext);
}

/** Calls `handler` once after a sign-in that an action of this `type` started, when the caller is in focus. */
export function usePostSignInAction<Type extends PostSignInAction['type']>(
  type: Type,
  handler: (action: Extract<PostSignInAction, { type: Type }>) => void,
): void {
  const pendingAction = use(PendingActionContext);
  const setPendingAction = useSetPendingAction();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const handleAction = useEffectEvent(handler);

  useEffect(() => {
    if (!isFocused || pendingAction?.userId !== userId || pendingAction.action.type !== type) return;
    setPendingAction(null);
    handleAction(pendingAction.action as Extract<PostSignInAction, { type: Type }>);
  }, [isFocused, pendingAction, setPendingAction, type, userId]);
}
