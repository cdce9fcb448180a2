import type {Fault} from '@dashcam/core/obd/obdSnapshot';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {renderFaultRows} from './FaultRow';

export const ClearCodesButton = observer(function ClearCodesButton(): ReactElement {
  const {t} = useTranslation();
  const {notices, obd} = useServices();
  const [confirmingFaults, setConfirmingFaults] = useState<Fault[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClearing, setIsClearing] = useState(false);
  const clearableFaults = obd.engine.faults?.filter(({status}) => status !== 'permanent') ?? [];

  /** A notice reports the result, because a lost connection unmounts this component. */
  async function clearFaults(): Promise<void> {
    setIsClearing(true);
    const result = await obd.clearer.clearFaults();
    setIsClearing(false);
    setIsConfirming(false);
    notices.showNotice(
      result === 'cleared'
        ? {tone: 'success', title: t('obd.clear.cleared')}
        : {tone: 'error', title: t('obd.clear.failed'), message: t(`obd.clear.reasons.${result}`)},
    );
  }

  return (
    <>
      <Button
        label={t('obd.clear.action')}
        variant="secondaryDanger"
        isDisabled={clearableFaults.length === 0}
        onPress={() => {
          setConfirmingFaults(clearableFaults);
          setIsConfirming(true);
        }}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('obd.clear.title', {count: new Set(confirmingFaults.map(({code}) => code)).size})}
        message={t('obd.clear.message')}
        confirmLabel={t('obd.clear.confirm')}
        cancelLabel={t('obd.clear.cancel')}
        isDestructive
        isLoading={isClearing}
        onConfirm={() => void clearFaults()}
        onClose={() => setIsConfirming(false)}
      >
        <ListCard variant="inset">{renderFaultRows(confirmingFaults)}</ListCard>
      </ConfirmationSheet>
    </>
  );
});
