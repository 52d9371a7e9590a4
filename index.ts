import { createDeviceServices } from '@/device/deviceServices';
import { registerApp } from '@/registerApp';

registerApp(createDeviceServices());
