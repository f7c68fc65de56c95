import {createNavigationContainerRef} from '@react-navigation/native';
import type {RootStackParamList} from './paramLists';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
