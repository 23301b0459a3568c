export { LastTabRedirect } from './LastTabRedirect';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
