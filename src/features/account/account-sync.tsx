import { useCopyDisclaimerAcceptance } from './use-copy-disclaimer-acceptance';
import { useRefetchOnTierChange } from './use-refetch-on-tier-change';

export function AccountSync() {
  useRefetchOnTierChange();
  useCopyDisclaimerAcceptance();
  return null;
}
