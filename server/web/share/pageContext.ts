import type {Formatters} from '@dashcam/core/Formatters';
import {createContext} from 'preact';
import {useContext} from 'preact/hooks';

import type {SharePageData} from '../../src/links/sharePageContent';

interface Page extends Omit<SharePageData, 'status' | 'statusUrl'> {
  formatters: Formatters;
}

export const PageContext = createContext<Page | null>(null);

export function usePage(): Page {
  return useContext(PageContext) as Page;
}
