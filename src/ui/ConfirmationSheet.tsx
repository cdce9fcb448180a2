import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';
import {Stack} from './Stack';

interface ConfirmationSheetProps extends SheetProps {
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
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Stack gap="sm">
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
      </Stack>
    </Sheet>
  );
}
