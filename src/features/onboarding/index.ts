export { OnboardingGate } from './components/OnboardingGate';
