import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { returningHome } from './signals';

export const navigationRef = createNavigationContainerRef();

/** Leaves the kiosk as the next person should find it: Room Home, at now, with nothing open. */
export const returnHome = () => {
  Keyboard.dismiss();
  returningHome.emit();
  if (navigationRef.isReady() && navigationRef.canGoBack()) {
    navigationRef.dispatch(StackActions.popToTop());
  }
};
