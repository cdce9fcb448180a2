import {AccountStepScreen} from './AccountStepScreen';
import {BackgroundLocationStepScreen} from './BackgroundLocationStepScreen';
import {PermissionsStepScreen} from './PermissionsStepScreen';
import {VehicleStepScreen} from './VehicleStepScreen';
import {WelcomeScreen} from './WelcomeScreen';

/** In the order in which the user sees them. */
export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  PermissionsStep: PermissionsStepScreen,
  BackgroundLocationStep: BackgroundLocationStepScreen,
  VehicleStep: VehicleStepScreen,
  AccountStep: AccountStepScreen,
};
