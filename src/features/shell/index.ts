export { CrashScreen } from './screens/CrashScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
export { RootLayout } from './screens/RootLayout';
export { SignedInLayout } from './screens/SignedInLayout';
