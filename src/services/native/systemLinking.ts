import {Linking} from 'react-native';
import type {LinkingService} from '../services';

export const systemLinking: LinkingService = {
  canOpenUrl: url => Linking.canOpenURL(url),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
