import type {Viewer} from '@dashcam/core/api/familyEndpoints';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Avatar} from '../../../ui/Avatar';
import {Button} from '../../../ui/Button';
import {ListRow} from '../../../ui/ListRow';
import {DeleteGrantSheet} from './DeleteGrantSheet';

export function ViewerRow({viewer}: {viewer: Viewer}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {viewers} = useServices().family;
  const [isRemoving, setIsRemoving] = useState(false);
  const {grantId, displayName: name, createdAt} = viewer;
  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('family.viewers.since', {
          date: formatters.formatTimestamp(createdAt, 'dayMonth'),
        })}
        trailing={
          <Button
            size="small"
            variant="textDanger"
            label={t('family.remove.confirm')}
            accessibilityLabel={t('family.remove.label', {name})}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      <DeleteGrantSheet
        action="remove"
        name={name}
        isVisible={isRemoving}
        deleteGrant={() => viewers.removeViewer(grantId)}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}
