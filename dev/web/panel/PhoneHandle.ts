import type {SimulatedPhone} from '../phone/SimulatedPhone';
import {ConditionsStore} from '../phoneConditions';

/** The panel's access to one phone. */
export class PhoneHandle {
  readonly conditions: ConditionsStore;
  frame: HTMLIFrameElement | null = null;

  constructor(
    readonly id: string,
    readonly label: string,
  ) {
    this.conditions = new ConditionsStore(id);
  }

  /** `undefined` while the frame is loading. Each relaunch replaces the object, so do not keep it. */
  get instance(): SimulatedPhone | undefined {
    return this.frame?.contentWindow?.phone;
  }
}

export interface SectionProps {
  phone: PhoneHandle;
}
