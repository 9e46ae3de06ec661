import {registerRootComponent} from 'expo';
import App from './App';
import * as device from './services';
import {useFreshModules} from './services/useFreshModules';
import {withEngine} from './tools/withEngine';

const services = withEngine(device);

function Root() {
  useFreshModules();
  return <App services={services} />;
}

registerRootComponent(Root);
