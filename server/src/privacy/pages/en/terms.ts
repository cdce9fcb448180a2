import type {DocumentFacts, LegalDocument} from '../legalDocument';

export function createTerms({operatorName, eventDays, trialDays}: DocumentFacts): LegalDocument {
  return {
    summary: `${operatorName} provides Dashcam GPS, which records your trips and, with an account, backs them up. Using it means that you accept these terms, and you must be 18 or older to create an account.`,
    sections: [
      {
        heading: 'Safety comes first',
        blocks: [
          {
            items: [
              'Mount the phone where it doesn’t block your view, and don’t touch it while moving.',
              'The app never calls emergency services or anyone else after a crash.',
              'Speed, altitude and engine readings are informative. They replace neither your vehicle’s instruments nor a mechanic, and are not meant for navigation.',
            ],
          },
        ],
      },
      {
        heading: 'What recording can’t promise',
        blocks: [
          'Video is recorded only while the app is on screen. Heat, a flat battery, full storage or a lost signal can interrupt recording and backup. Crash detection can miss a crash, or report one that didn’t happen.',
          `The cloud is not an archive: important moments are erased after ${eventDays} days, and everything else you record sooner. Export what you need to keep. Whether a recording is accepted as evidence is up to the insurer or the court.`,
        ],
      },
      {
        heading: 'Your recordings',
        blocks: [
          'They belong to you. You allow us to store them and to show them to the people you choose, and nothing else.',
          'You are responsible for recording and sharing within the law. Tell passengers when sound or the cabin is being recorded, and never use the app to follow someone without their knowledge.',
        ],
      },
      {
        heading: 'Trial and subscriptions',
        blocks: [
          `A new account includes ${trialDays} days of Pro. It needs no card and never turns into a charge. Afterwards the app keeps working on the free plan.`,
          'Essential and Pro are sold monthly or yearly by the App Store or Google Play, at the price shown before you buy. They renew automatically until you cancel them in the store, which also handles refunds, including your right to withdraw within seven days.',
          'Deleting your account or the app does not cancel a subscription.',
        ],
      },
      {
        heading: 'Your account',
        blocks: [
          'Whoever can read your email can sign in, so keep it secure. You can delete your account at any time. Each account has storage limits, and we may close one that breaks the law or harms the service.',
        ],
      },
      {
        heading: 'Law and changes',
        blocks: [
          'Brazilian law applies, and you may go to court where you live. Nothing here limits your rights under the Consumer Protection Code. When these terms change, so does their date.',
        ],
      },
    ],
  };
}
