import { Text } from './text';

export const DISCLAIMER_TEXT =
  'Everything here is for information only and is not investment advice. AI models can be wrong. Your decisions are your own.';

export function DisclaimerFooter() {
  return (
    <Text variant="caption" className="max-w-[320px] self-center pt-1 text-center">
      For information only, not investment advice. AI models can be wrong. Decisions are yours.
    </Text>
  );
}
