import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, at once or when its work is done. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isConfirmDisabled,
  isLoading,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
