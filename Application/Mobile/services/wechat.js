import {requireNativeModule} from 'expo';
import Constants from 'expo-constants';
import {createWeChatBridge} from '../modules/wechat/bridge';

export const wechat = createWeChatBridge(
  requireNativeModule('KerbsightWeChat'),
  Constants.expoConfig.extra.wechat,
);
