import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserHost } from './browser/browserHost';
import { createDevServices } from './devServices';
import { createPhoneHost } from './phoneHost';

registerApp(createDevServices(Platform.OS === 'web' ? createBrowserHost() : createPhoneHost()));
