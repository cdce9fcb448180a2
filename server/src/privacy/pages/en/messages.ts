import {createPolicy} from './policy';
import {createTerms} from './terms';

export const en = {
  languageName: 'English',
  titles: {policy: 'Privacy policy', terms: 'Terms of use', accountDeletion: 'Delete your account'},
  documents: {policy: createPolicy, terms: createTerms},
  updatedOn: 'Updated on',
  contact: 'Contact',
  deletion: {
    consequences:
      'This erases your account for good, with its routes, important moments, photos, videos, engine faults, links and family access. Recordings on your phone stay until you delete them, and we keep only the access log that the law requires, for six months.',
    subscription: 'A subscription keeps renewing',
    subscriptionMessage:
      'If you have one, deleting the account doesn’t cancel it. To stop being charged, cancel it in the store:',
    emailLabel: 'Your account’s email',
    emailHint: 'We’ll send a code to confirm that it’s you.',
    sendCode: 'Send code',
    codeSent: 'We sent a 6-digit code to',
    codeLabel: 'Code',
    confirmation: 'I understand that my account and its cloud data can’t be recovered.',
    confirm: 'Delete my account',
    restart: 'Send a new code or use another email',
    tryAnotherEmail: 'Try another email',
    outcomes: {
      deleted: {title: 'Account deleted', message: 'Your cloud data has been erased.'},
      no_account: {
        title: 'No account to delete',
        message: 'This email has no Dashcam GPS account. You may have signed up with another one.',
      },
    },
    failures: {
      invalid_email: 'Enter an email address like you@example.com.',
      email_rejected: 'We can’t deliver to this address. Check it for typos.',
      invalid_code: 'That code isn’t right. Check the latest email.',
      code_expired: 'That code no longer works. Ask for a new one.',
      unconfirmed: 'Tick the box to confirm the deletion.',
      rate_limited: 'Too many attempts. Wait a few minutes and try again.',
      service_unavailable: 'Something went wrong. Try again in a moment.',
    },
  },
};
