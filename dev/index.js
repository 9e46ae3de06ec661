import App from '@kerbsight/mobile/App';
import {withEngine} from '@kerbsight/mobile/tools/withEngine';
import {registerRootComponent} from 'expo';
import Workbench from './panel/Workbench';
import * as standIns from './services';

// "/" is the phone frame beside the dev panel. The frame shows "/?app", which is the app alone.
if (new URLSearchParams(window.location.search).has('app')) {
  const services = withEngine(standIns);
  window.devServices = services;
  registerRootComponent(() => <App services={services} />);
} else {
  registerRootComponent(Workbench);
}
