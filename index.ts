import '@expo/metro-runtime';
import { devicePorts } from '@/infrastructure/device-ports';
import { startApp } from '@/shell/start-app';

startApp(devicePorts());
