import ExternalLink from 'lucide-react-native/icons/external-link';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useQuery} from '../../../app/useQuery';
import {ListCard} from '../../../ui/Card';
import {ErrorState} from '../../../ui/Explainer';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Screen} from '../../../ui/Screen';
import {Section} from '../../../ui/Section';
import {Sheet} from '../../../ui/Sheet';
import {SkeletonList} from '../../../ui/Skeleton';
import {Text} from '../../../ui/Text';
import {
  COPYLEFT_WORKS,
  DATA_WORKS,
  type ExternalWork,
  type LicensedPackage,
  loadLicensedPackages,
  NATIVE_WORKS,
} from '../credits/credits';
import {useOpenUrl} from './useOpenUrl';

export function CreditsScreen(): ReactElement {
  const {t} = useTranslation();
  const dataWorks = (Object.keys(DATA_WORKS) as (keyof typeof DATA_WORKS)[]).map(key => ({
    ...DATA_WORKS[key],
    license: `${t(`privacy.credits.works.${key}`)} · ${DATA_WORKS[key].license}`,
  }));
  return (
    <Screen title={t('privacy.credits.title')}>
      <Section title={t('privacy.credits.data')}>
        <WorkList works={dataWorks} />
      </Section>
      <Section
        title={t('privacy.credits.copyleft')}
        footnote={t('privacy.credits.copyleftFootnote')}
      >
        <WorkList works={COPYLEFT_WORKS} />
      </Section>
      <Section title={t('privacy.credits.native')}>
        <WorkList works={NATIVE_WORKS} />
      </Section>
      <Section title={t('privacy.credits.packages')}>
        <PackageList />
      </Section>
    </Screen>
  );
}

function WorkList({works}: {works: ExternalWork[]}): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      {works.map(({name, license, url}) => (
        <ListRow
          key={name}
          title={name}
          subtitle={license}
          trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
          hasChevron={false}
          onPress={() => openUrl(url)}
        />
      ))}
    </ListCard>
  );
}

function PackageList(): ReactElement {
  const query = useQuery(loadLicensedPackages);
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (query.status !== 'loaded') {
    return query.status === 'loading' ? <SkeletonList /> : <ErrorState onRetry={query.retry} />;
  }
  return (
    <>
      <ListCard>
        {query.value.map(licensedPackage => (
          <ListRow
            key={licensedPackage.name}
            title={licensedPackage.name}
            subtitle={licensedPackage.license}
            onPress={() => {
              setSelectedPackage(licensedPackage);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </ListCard>
      <Sheet
        isVisible={isSheetVisible}
        title={selectedPackage?.name ?? ''}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="caption" color="textSecondary" selectable>
          {selectedPackage?.notice}
        </Text>
      </Sheet>
    </>
  );
}
