import RoomPickScreen from './RoomPickScreen';
import ServerScreen from './ServerScreen';
import SignInScreen from './SignInScreen';

export const screens = {
  Server: ServerScreen,
  SignIn: SignInScreen,
  RoomPick: RoomPickScreen,
};
