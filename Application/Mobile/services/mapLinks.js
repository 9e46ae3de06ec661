import {Linking, Platform} from 'react-native';

export const mapLinks = {
  platform: () => Platform.OS,
  /** The system answers only for the schemes that plugins/withMapApps.js declares. */
  canOpen: url => Linking.canOpenURL(url),
  open: url => Linking.openURL(url),
};
