export { DisclaimerScreen as default } from '@/features/settings/disclaimer-screen';
