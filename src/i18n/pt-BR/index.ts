import type {en} from '../en';
import type {Translation} from '../translation';
import {account} from './account';
import {common} from './common';
import {events} from './events';
import {evidence} from './evidence';
import {family} from './family';
import {faultCodes} from './faultCodes';
import {history} from './history';
import {home} from './home';
import {obd} from './obd';
import {onboarding} from './onboarding';
import {permissions} from './permissions';
import {plans} from './plans';
import {player} from './player';
import {privacy} from './privacy';
import {recording} from './recording';
import {settings} from './settings';
import {sharing} from './sharing';
import {storage} from './storage';

export const ptBR: Translation<typeof en> = {
  account,
  common,
  events,
  evidence,
  family,
  faultCodes,
  history,
  home,
  obd,
  onboarding,
  permissions,
  plans,
  player,
  privacy,
  recording,
  settings,
  sharing,
  storage,
};
