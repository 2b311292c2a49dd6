import { registerRootComponent } from 'expo';
import { App } from './App';
import { launch } from './browser/launch';

launch(() => registerRootComponent(App));
