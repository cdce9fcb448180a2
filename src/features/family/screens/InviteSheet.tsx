import type {Invite} from '@dashcam/core/api/familyEndpoints';
import Share2 from 'lucide-react-native/icons/share-2';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Sheet} from '../../../ui/Sheet';
import {Text} from '../../../ui/Text';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {formatInviteCode} from '../inviteCode';
import {FormFailure} from './FormFailure';
import {NameField} from './NameField';
import {useFamilyForm} from './useFamilyForm';

/** Explains what a viewer sees, then issues a code. */
export const InviteSheet = observer(function InviteSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useFamilyForm();
  const submitForm = (): void => void form.createInvite();
  return (
    <Sheet
      isVisible
      title={t('family.invite.title')}
      message={t(form.invite ? 'family.invite.instructions' : 'family.invite.message')}
      onClose={onClose}
      footer={
        <>
          {form.invite ? (
            <ShareCodeButton invite={form.invite} />
          ) : (
            <Button
              label={t('family.invite.create')}
              isLoading={form.isSubmitting}
              onPress={submitForm}
            />
          )}
          <Button
            variant="secondary"
            label={t(form.invite ? 'family.invite.done' : 'common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      {form.invite ? (
        <InviteCode invite={form.invite} />
      ) : (
        <>
          {form.isNameRequired && <NameField form={form} onSubmit={submitForm} />}
          <FormFailure form={form} title={t('family.invite.failure')} />
        </>
      )}
    </Sheet>
  );
});

function InviteCode({invite}: {invite: Invite}): ReactElement {
  const {t} = useTranslation();
  const expiry = useFormatters().formatTimestamp(invite.expiresAt, 'dateTime');
  return (
    <Card variant="inset">
      <Text
        selectable
        testID="invite-code"
        variant="figure"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('family.invite.expiry', {expiry})}
      </Text>
    </Card>
  );
}

function ShareCodeButton({invite}: {invite: Invite}): ReactElement {
  const {t} = useTranslation();
  const {shareSheet} = useServices().platform;
  const [hasFailed, setHasFailed] = useState(false);

  function shareCode(): void {
    setHasFailed(false);
    shareSheet
      .shareText(t('family.invite.shareText', {code: formatInviteCode(invite.code)}))
      .catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <FailureBanner title={t('family.invite.shareFailure')} failure="unexpected" />}
      <Button icon={Share2} label={t('family.invite.share')} onPress={shareCode} />
    </>
  );
}

const styles = StyleSheet.create({code: {fontSize: 34, lineHeight: 42, letterSpacing: 2}});
