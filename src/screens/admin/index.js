import AdminPanelScreen from './AdminPanelScreen';
import AdminSignInScreen from './AdminSignInScreen';
import FleetStatusScreen from './FleetStatusScreen';
import ReassignScreen from './ReassignScreen';

export const screens = {
  AdminSignIn: AdminSignInScreen,
  AdminPanel: AdminPanelScreen,
  FleetStatus: FleetStatusScreen,
  Reassign: ReassignScreen,
};
