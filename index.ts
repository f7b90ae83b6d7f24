import '@expo/metro-runtime';
import { devicePorts } from '@/infrastructure/device-ports';
import { createPhonePorts } from '@/infrastructure/phone/phone-ports';
import { startApp } from '@/shell/start-app';

startApp({ ...devicePorts(), ...createPhonePorts() });
