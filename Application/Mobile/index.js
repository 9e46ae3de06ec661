import {registerRootComponent} from 'expo';
import App from './App';
import * as device from './services';
import {withEngine} from './tools/withEngine';

const services = withEngine(device);

registerRootComponent(() => <App services={services} />);
