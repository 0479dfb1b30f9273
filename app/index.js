import { registerRootComponent } from 'expo';
import App from './App';
import { guardDoubleTaps } from './services/doubleTaps';

guardDoubleTaps();
registerRootComponent(App);
