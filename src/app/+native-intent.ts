export { resolveIncomingLink as redirectSystemPath } from '@/features/navigation/incoming-link';
