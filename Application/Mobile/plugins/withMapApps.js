const {withAndroidManifest, withInfoPlist} = require('expo/config-plugins');
const {isEqual, union, unionWith} = require('lodash');

const IOS_SCHEMES = ['iosamap', 'baidumap', 'comgooglemaps'];
const ANDROID_SCHEMES = ['androidamap', 'baidumap', 'geo'];

const viewIntent = scheme => ({
  action: [{$: {'android:name': 'android.intent.action.VIEW'}}],
  data: [{$: {'android:scheme': scheme}}],
});

const withIosSchemes = config =>
  withInfoPlist(config, mod => {
    const plist = mod.modResults;
    plist.LSApplicationQueriesSchemes = union(plist.LSApplicationQueriesSchemes, IOS_SCHEMES);
    return mod;
  });

const withAndroidSchemes = config =>
  withAndroidManifest(config, mod => {
    const {manifest} = mod.modResults;
    const [first = {}, ...rest] = manifest.queries ?? [];
    const intent = unionWith(first.intent, ANDROID_SCHEMES.map(viewIntent), isEqual);
    manifest.queries = [{...first, intent}, ...rest];
    return mod;
  });

/** Lets the app ask which maps apps are installed. */
module.exports = config => withIosSchemes(withAndroidSchemes(config));
