export { RootLayout as default } from '@/features/navigation/root-layout';
export { ErrorScreen as ErrorBoundary } from '@/features/startup/error-screen';
