import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {useAccountAction} from '../../account/screens/useAccountAction';

interface DeleteGrantSheetProps {
  /** The owner removes; the viewer leaves. */
  action: 'remove' | 'leave';
  name: string;
  isVisible: boolean;
  deleteGrant: () => Promise<void>;
  onClose: () => void;
}

export function DeleteGrantSheet({
  action,
  name,
  isVisible,
  deleteGrant,
  onClose,
}: DeleteGrantSheetProps): ReactElement {
  const {t} = useTranslation();
  const {isRunning, failure, runAction, closeSheet} = useAccountAction(deleteGrant, onClose);
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      isDestructive
      title={t(`family.${action}.question`, {name})}
      message={t(`family.${action}.message`)}
      confirmLabel={t(`family.${action}.confirm`)}
      isLoading={isRunning}
      onConfirm={runAction}
      onClose={closeSheet}
    >
      <FailureBanner title={t(`family.${action}.failure`, {name})} failure={failure} />
    </ConfirmationSheet>
  );
}
