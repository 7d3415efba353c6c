import { createProductionServices } from '@/adapters/production-services';
import { registerApp } from '@/register-app';

registerApp(createProductionServices());
