import '@expo/metro-runtime';
import { devicePorts } from '@/infrastructure/device-ports';
import { startApp } from '@/shell/start-app';
import { standInBilling } from './billing';
import { chosenDemo, demoPorts } from './demo/demo-ports';

const demo = chosenDemo();

startApp(
  Promise.resolve(demo ? demoPorts(demo) : devicePorts()).then((ports) => ({
    ...ports,
    billing: standInBilling,
  })),
);
