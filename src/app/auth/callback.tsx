export { SignInCallback as default } from '@/features/auth/sign-in-callback';
