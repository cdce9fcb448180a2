/** The server's pages that the app and the store listings link to. */
export const PAGE_PATHS = {
  policy: '/privacy',
  terms: '/terms',
  accountDeletion: '/delete-account',
} as const;

export type PageName = keyof typeof PAGE_PATHS;

/** The id of the policy's section that names the operator's contact. */
export const CONTACT_SECTION_ID = 'contact';
