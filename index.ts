import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { boot } from './src/app/boot';

boot();
registerRootComponent(App);
