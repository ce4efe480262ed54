import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useApiClient } from '@/api/api-client-context';
import { getErrorStatus, isRefusal } from '@/api/errors';
import { useStoredValueHandle } from '@/storage/stored-value';

import { useSession } from './session-context';
import {
  exchangeCode,
  openSignInPage,
  PENDING_SIGN_IN,
  StateMismatchError,
  type CallbackParams,
} from './sign-in-hand-off';

export type SignInFailure = 'unreachable' | 'rateLimited' | 'codeRefused' | 'unexpected';

interface SignInControls {
  isPending: boolean;
  failure: SignInFailure | null;
  /** Starts the hand-off, or repeats an exchange that did not reach the server. */
  continueSignIn: () => void;
}

function classifyFailure(error: Error, refusalFailure: SignInFailure): SignInFailure {
  if (error instanceof StateMismatchError || isRefusal(error)) return refusalFailure;
  if (getErrorStatus(error) === 429) return 'rateLimited';
  return isAxiosError(error) ? 'unreachable' : 'unexpected';
}

/** Runs the hand-off. The code arrives as the browser's result, in the route's parameters, or both ways. */
export function useSignIn(): SignInControls {
  const apiClient = useApiClient();
  const { userId, signIn } = useSession();
  const pendingSignIn = useStoredValueHandle(PENDING_SIGN_IN);
  const { code, state } = useLocalSearchParams<Partial<CallbackParams>>();
  const receivedCodesRef = useRef(new Set<string>());

  const exchange = useMutation({
    mutationFn: async (params: CallbackParams) =>
      signIn(await exchangeCode(apiClient, pendingSignIn, params)),
  });

  function receiveCallback(params: CallbackParams | null) {
    if (!params || userId !== null || receivedCodesRef.current.has(params.code)) return;
    receivedCodesRef.current.add(params.code);
    exchange.mutate(params);
  }

  const handOff = useMutation({
    mutationFn: () => openSignInPage(apiClient, pendingSignIn),
    onSuccess: receiveCallback,
  });

  const receiveRouteParams = useEffectEvent(receiveCallback);
  useEffect(() => {
    if (code && state) receiveRouteParams({ code, state });
  }, [code, state]);

  const exchangeFailure = exchange.error && classifyFailure(exchange.error, 'codeRefused');
  const handOffFailure = handOff.error && classifyFailure(handOff.error, 'unexpected');

  function continueSignIn() {
    if (exchangeFailure === 'unreachable' && exchange.variables) return exchange.mutate(exchange.variables);
    exchange.reset();
    handOff.mutate();
  }

  return {
    isPending: handOff.isPending || exchange.isPending || userId !== null,
    failure: exchangeFailure ?? handOffFailure,
    continueSignIn,
  };
}
