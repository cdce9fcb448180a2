import type {ComponentType} from 'react';

import type {SectionProps} from '../PhoneHandle';
import {AppSection} from './AppSection';
import {DisplaySection} from './DisplaySection';
import {DriveSection} from './DriveSection';
import {EngineSection} from './EngineSection';
import {HardwareSection} from './HardwareSection';
import {IncidentSection} from './IncidentSection';
import {MailboxSection} from './MailboxSection';
import {NetworkSection} from './NetworkSection';
import {PermissionSection} from './PermissionSection';
import {StoreSection} from './StoreSection';
import {TimeSection} from './TimeSection';

/** In display order. */
export const PANEL_SECTIONS: ComponentType<SectionProps>[] = [
  AppSection,
  DriveSection,
  TimeSection,
  MailboxSection,
  IncidentSection,
  NetworkSection,
  StoreSection,
  DisplaySection,
  HardwareSection,
  EngineSection,
  PermissionSection,
];
