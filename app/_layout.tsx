export { RootLayout as default, CrashScreen as ErrorBoundary } from '../src/components/shell';
