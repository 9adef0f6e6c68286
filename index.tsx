import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { parseReleaseApiUrl } from '@/services/device/apiUrl';
import { createExpoDeviceServices } from '@/services/device/expoDeviceServices';

registerApp(createExpoDeviceServices(parseReleaseApiUrl(Constants.expoConfig?.extra?.apiUrl)));
