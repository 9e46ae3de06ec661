import axios, {AxiosError} from 'axios';
import {useAccount} from '../accountControls';
import {useDevice, watchControl} from '../controls';

export const http = axios.create();

function pointAt(url) {
  http.defaults.baseURL = url ?? process.env.EXPO_PUBLIC_API_URL;
}
pointAt(useAccount.getState().apiUrl);
watchControl(useAccount, 'apiUrl', pointAt);

http.interceptors.request.use(config => {
  if (useDevice.getState().online) return config;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
});
