import {PAGE_PATHS, type PageName} from '@dashcam/core/privacy/pagePaths';

import {useServices} from '../../../app/servicesContext';

/** Opens `url` in the browser, and tells the user when no app can. */
export function useOpenUrl(): (url: string) => void {
  const {platform, notices, localization} = useServices();
  return url => {
    platform.shareSheet.openUrl(url).catch(() => {
      const title = localization.t('privacy.pages.openFailed');
      notices.showNotice({tone: 'error', title, message: url});
    });
  };
}

/** Opens a page of the server in the app's language. */
export function useOpenPage(): (page: PageName, sectionId?: string) => void {
  const {platform, localization} = useServices();
  const openUrl = useOpenUrl();
  return (page, sectionId) => {
    const fragment = sectionId === undefined ? '' : `#${sectionId}`;
    openUrl(`${platform.serverUrl}${PAGE_PATHS[page]}?lang=${localization.language}${fragment}`);
  };
}
