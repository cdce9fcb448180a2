import {type ReactElement, useEffect, useState} from 'react';

import type {PermissionName, PermissionStatus} from '../../../../src/platform/permissions';
import type {FakePermissionProvider} from '../../../fakes/FakePermissionProvider';
import {PERMISSION_LABELS} from '../../permissionLabels';
import type {ConditionsStore} from '../../phoneConditions';
import {SystemDialog} from './SystemDialog';

interface PermissionPromptProps {
  conditions: ConditionsStore;
  permissions: FakePermissionProvider;
}

interface Prompt {
  permission: PermissionName;
  resolve: (status: PermissionStatus) => void;
}

export function PermissionPrompt({
  conditions,
  permissions,
}: PermissionPromptProps): ReactElement | null {
  const [[prompt, ...laterPrompts], setPrompts] = useState<Prompt[]>([]);

  useEffect(() => {
    permissions.answerPrompt = permission =>
      new Promise(resolve => setPrompts(prompts => [...prompts, {permission, resolve}]));
  }, [permissions]);

  if (!prompt) {
    return null;
  }
  const answerPrompt = (status: PermissionStatus): void => {
    conditions.updateConditions({
      permissions: {...conditions.values.permissions, [prompt.permission]: status},
    });
    setPrompts(laterPrompts);
    prompt.resolve(status);
  };
  return (
    <SystemDialog
      title={`Allow “Dashcam GPS” to use ${PERMISSION_LABELS[prompt.permission]}?`}
      message="You can change this later in the system settings."
    >
      <button onClick={() => answerPrompt('blocked')}>Don’t allow</button>
      <button onClick={() => answerPrompt('granted')}>Allow</button>
    </SystemDialog>
  );
}
