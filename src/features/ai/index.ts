export { ChooseAiStep } from './components/ChooseAiStep';
export { AiScreen } from './screens/AiScreen';
