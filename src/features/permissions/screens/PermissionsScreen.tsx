import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {Screen} from '../../../ui/Screen';
import {FOREGROUND_PERMISSIONS} from '../PermissionsStore';
import {PermissionRow} from './PermissionRow';

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('permissions.title')}>
      <ListCard>
        {FOREGROUND_PERMISSIONS.map(permission => (
          <PermissionRow key={permission} permission={permission} hasAllowButton />
        ))}
      </ListCard>
    </Screen>
  );
}
