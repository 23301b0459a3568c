export { CrashScreen } from './CrashScreen';
export { LastTabRedirect } from './LastTabRedirect';
export { RootLayout } from './RootLayout';
export { StoreProvider } from './StoreProvider';
export { TabsLayout } from './TabsLayout';
