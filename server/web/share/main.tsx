import {Formatters} from '@dashcam/core/Formatters';
import {selectFormatLocale} from '@dashcam/core/language';
import {render} from 'preact';

import type {SharePageData} from '../../src/links/sharePageContent';
import {LinkWatcher} from './LinkWatcher';
import {PageContext} from './pageContext';
import {SharePage} from './SharePage';

const root = document.getElementById('root') as HTMLElement;
const pageData = JSON.parse(root.dataset.page as string) as SharePageData;
const {unitSystem, timeZone} = pageData.status;
const locale = selectFormatLocale(pageData.language, navigator.languages);
const page = {...pageData, formatters: new Formatters(locale, unitSystem, () => timeZone)};

const watcher = new LinkWatcher(pageData, {
  onChange: state =>
    render(
      <PageContext.Provider value={page}>
        <SharePage {...state} onRetry={() => watcher.retry()} />
      </PageContext.Provider>,
      root,
    ),
  onUnavailable() {
    render(null, root);
    // The server now answers this URL with the page that says so.
    location.reload();
  },
});
watcher.start();
