import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevelopmentApp } from './development-app';

// A phone runs the root component as soon as the bundle has loaded, so registering cannot wait
// for the services, which DevelopmentApp loads.
registerRootComponent(DevelopmentApp);
