import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { goBack } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useStoredValueHandle } from '@/storage/stored-value';

import { SIGN_IN_ORIGIN, useReturnToOriginWhenSignedIn, type SignInReason } from './sign-in-origin';
import { useSignIn, type SignInFailure } from './use-sign-in';

const INTRODUCTIONS: Record<SignInReason['type'], { title: string; message: string }> = {
  star: {
    title: 'Follow your assets',
    message: 'Sign in to keep a watchlist and hear when the models change direction.',
  },
  purchase: {
    title: 'Sign in to subscribe',
    message: 'Polyvane Plus belongs to your account, so it works on every phone you use.',
  },
  restore: {
    title: 'Sign in to restore',
    message: 'We will add your Polyvane Plus subscription to the account you sign in with.',
  },
  expired: {
    title: 'Sign in again',
    message: 'Your session has ended. Sign in to get back to your watchlist and alerts.',
  },
};

const FAILURE_MESSAGES: Record<SignInFailure, string> = {
  unreachable: "We couldn't reach Polyvane. Check your connection and try again.",
  rateLimited: 'Too many attempts. Wait a few minutes and try again.',
  codeRefused: 'That sign-in has expired. Try again to get a new code.',
  unexpected: "We couldn't sign you in. Please try again.",
};

export function SignInScreen() {
  const { isPending, failure, continueSignIn } = useSignIn();
  const storedOrigin = useStoredValueHandle(SIGN_IN_ORIGIN);
  // Read once, because the origin is cleared while the sheet is still closing.
  const [{ title, message }] = useState(() => INTRODUCTIONS[storedOrigin.get()?.reason?.type ?? 'star']);
  useReturnToOriginWhenSignedIn();

  return (
    <Screen hasBottomInset>
      <View className="px-4 pt-3">
        <IconButton icon="close" label="Close" onPress={goBack} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow p-4">
        <View className="grow items-center justify-center pb-10">
          <Logo />
          <Text role="heading" variant="screenTitle" className="mt-4 text-center">
            {title}
          </Text>
          <Text variant="lead" className="mt-2 max-w-[310px] text-center">
            {message}
          </Text>
        </View>
        <View className="gap-3">
          {failure && <Notice isAnnounced message={FAILURE_MESSAGES[failure]} />}
          <Button
            label={failure ? 'Try again' : 'Continue with email'}
            isLoading={isPending}
            onPress={continueSignIn}
          />
          <Text variant="caption" className="max-w-[270px] self-center text-center">
            We send you a one-time code. No password, and we do not keep your address.
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
