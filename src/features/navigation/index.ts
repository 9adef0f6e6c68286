export { formScreenOptions, stackScreenOptions } from './screenOptions';
export { TabsLayout } from './TabsLayout';
