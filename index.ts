import { registerApp } from '@/app/register-app';
import { deviceServices } from '@/lib/services/device-services';

registerApp(deviceServices);
