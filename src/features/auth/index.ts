export { useSignOut } from './hooks/useSignOut';
export { SignInScreen } from './screens/SignInScreen';
