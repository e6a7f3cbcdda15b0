import { registerRootComponent } from 'expo';
import { DevApp } from './simulator/DevApp';

registerRootComponent(DevApp);
