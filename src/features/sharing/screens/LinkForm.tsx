import {HIDDEN_END_RADIUS_M, LINK_EXPIRIES} from '@dashcam/core/links/linkRules';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {SwitchRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {LinkDraft, type Period} from '../LinkDraft';
import type {ShareLinksStore} from '../ShareLinksStore';
import {LinkPreviewMap} from './LinkPreviewMap';
import {type PeriodEnd, PeriodRow} from './PeriodRow';

interface LinkFormProps {
  period?: Period;
  store: ShareLinksStore;
}

export const LinkForm = observer(function LinkForm({period, store}: LinkFormProps): ReactElement {
  const {t} = useTranslation();
  const {account, network, platform} = useServices();
  const [draft] = useState(() => new LinkDraft(account, platform.clock, period));
  const [openEnd, setOpenEnd] = useState<PeriodEnd | null>(null);
  const {creationStep, creationFailure} = store;

  return (
    <>
      {draft.isRequestedPeriodExpired && (
        <Banner
          icon={CalendarX}
          tone="neutral"
          title={t('sharing.expiredDay.title')}
          message={t('sharing.expiredDay.message', {dayCount: draft.retentionDays})}
        />
      )}
      <ListCard>
        <LinkPreviewMap draft={draft} />
        {(['from', 'to'] as const).map(end => (
          <PeriodRow
            key={end}
            end={end}
            draft={draft}
            isOpen={openEnd === end}
            onToggle={isOpen => setOpenEnd(isOpen ? end : null)}
          />
        ))}
        <SwitchRow
          icon={EyeOff}
          title={t('sharing.hideEnds.title', {radiusM: HIDDEN_END_RADIUS_M})}
          subtitle={t('sharing.hideEnds.subtitle')}
          isOn={draft.hidesEnds}
          onChange={isOn => draft.setHidesEnds(isOn)}
        />
      </ListCard>
      {draft.reachesIntoFuture && (
        <Banner
          icon={Radio}
          tone="accent"
          title={t('sharing.future.title')}
          message={t('sharing.future.message')}
        />
      )}
      <Section title={t('sharing.expiry.title')}>
        <SegmentedControl
          accessibilityLabel={t('sharing.expiry.title')}
          options={LINK_EXPIRIES.map(value => ({
            value,
            label: t(`sharing.expiry.${value}`),
            isDisabled: !draft.isExpiryAvailable(value),
          }))}
          value={draft.expiry}
          onChange={expiry => draft.setExpiry(expiry)}
        />
      </Section>
      <Section footnote={t('sharing.footnote')} footnoteIcon={ShieldCheck}>
        {creationFailure && (
          <Banner
            icon={TriangleAlert}
            title={t('sharing.failures.title')}
            message={t(`sharing.failures.${creationFailure}`)}
          />
        )}
        <Button
          icon={Link}
          label={t(creationStep === 'uploading' ? 'sharing.uploading' : 'sharing.create')}
          isLoading={creationStep !== null}
          isDisabled={!network.isOnline}
          onPress={() => {
            setOpenEnd(null);
            void store.createLink(draft);
          }}
        />
      </Section>
    </>
  );
});
