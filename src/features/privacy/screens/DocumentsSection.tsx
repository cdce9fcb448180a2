import {CONTACT_SECTION_ID} from '@dashcam/core/privacy/pagePaths';
import {useNavigation} from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {useOpenPage} from './useOpenUrl';

const PAGE_ROWS = [
  {name: 'policy', icon: FileLock, page: 'policy', sectionId: undefined},
  {name: 'terms', icon: FileText, page: 'terms', sectionId: undefined},
  {name: 'contact', icon: MessageCircle, page: 'policy', sectionId: CONTACT_SECTION_ID},
] as const;

export function DocumentsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openPage = useOpenPage();
  return (
    <Section title={t('privacy.pages.title')}>
      <ListCard>
        {PAGE_ROWS.map(({name, icon, page, sectionId}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`privacy.pages.${name}`)}
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            hasChevron={false}
            onPress={() => openPage(page, sectionId)}
          />
        ))}
        <ListRow
          icon={HeartHandshake}
          title={t('privacy.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListCard>
    </Section>
  );
}
