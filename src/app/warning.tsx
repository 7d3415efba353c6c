export { WarningScreen as default } from '@/features/onboarding/warning-screen';
