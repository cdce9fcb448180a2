import {account} from './account';
import {common} from './common';
import {events} from './events';
import {evidence} from './evidence';
import {history} from './history';
import {home} from './home';
import {onboarding} from './onboarding';
import {permissions} from './permissions';
import {recording} from './recording';
import {settings} from './settings';

export const en = {
  account,
  common,
  events,
  evidence,
  history,
  home,
  onboarding,
  permissions,
  recording,
  settings,
};
