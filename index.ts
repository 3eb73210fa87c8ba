import { registerApp } from '@/app/register-app';
import { createProductionServices } from '@/services/production-services';

registerApp(createProductionServices());
