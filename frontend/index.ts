import { registerRootComponent } from 'expo';
import { App } from './App';
import { setUpPage } from './browser/set-up-page';

setUpPage();
registerRootComponent(App);
