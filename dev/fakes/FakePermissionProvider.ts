import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../src/platform/permissions';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return {
    camera: status,
    microphone: status,
    location: status,
    backgroundLocation: status,
    bluetooth: status,
    notifications: status,
  };
}

export class FakePermissionProvider implements PermissionProvider {
  statuses = createPermissionStatuses('granted');
  /** The user's answer to the system prompt. */
  answerPrompt: (permission: PermissionName) => Promise<PermissionStatus> = async () => 'granted';
  /** Every permission for which the system prompt was shown. */
  readonly promptedPermissions: PermissionName[] = [];
  systemSettingsOpenCount = 0;
  onOpenSystemSettings: () => void = () => undefined;

  isGranted(permission: PermissionName): boolean {
    return this.statuses[permission] === 'granted';
  }

  async getStatus(permission: PermissionName): Promise<PermissionStatus> {
    return this.statuses[permission];
  }

  async requestPermission(permission: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[permission] === 'requestable') {
      this.promptedPermissions.push(permission);
      const status = await this.answerPrompt(permission);
      this.statuses[permission] = status;
    }
    return this.statuses[permission];
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
    this.onOpenSystemSettings();
  }
}
