import { registerRootComponent } from 'expo';
import App from './App';
import { setUpPlatform } from './services/platformSetUp';

setUpPlatform();
registerRootComponent(App);
