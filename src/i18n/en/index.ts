import {common} from './common';
import {home} from './home';
import {onboarding} from './onboarding';
import {settings} from './settings';

export const en = {
  common,
  home,
  onboarding,
  settings,
};
