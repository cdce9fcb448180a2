import type {DocumentFacts, LegalDocument} from '../legalDocument';

export function createPolicy(facts: DocumentFacts): LegalDocument {
  const {operatorName, tileHost, eventDays, recordingDays, linkDays} = facts;
  return {
    summary: `Dashcam GPS has no ads and no tracking, and we never sell your data. Without an account, your recordings never leave your phone. With one, they are private until you share them. ${operatorName} is the controller of your data under Brazil’s General Data Protection Law (LGPD).`,
    sections: [
      {
        heading: 'What stays on your phone',
        blocks: [
          'During a trip, the app uses the camera, the microphone, the motion sensor and your precise location, and an OBD-II adapter if you connect one. Location is also recorded while the app is in the background, until you end the trip. Outside a trip, your location only centers the map.',
          'Recordings are kept in the app’s private storage, outside iCloud and Android backups. The oldest videos make room for new ones. Uninstalling the app erases all of them.',
        ],
      },
      {
        heading: 'What we keep, and for how long',
        blocks: [
          {
            rows: [
              [
                'Important moments',
                `Video with sound, time, place, g-force and the route around the moment: ${eventDays} days from their upload.`,
              ],
              [
                'Routes',
                `Position, speed, altitude and time: ${recordingDays.free} days on the free plan, ${recordingDays.essential} on Essential and ${recordingDays.pro} on Pro or the trial.`,
              ],
              [
                'Photos and video copies',
                `Only with a plan or the trial: ${recordingDays.essential} days on Essential, ${recordingDays.pro} on Pro. Video copies have sound, and include the cabin camera if you use it.`,
              ],
              [
                'Live position',
                'Only the latest one, and only if someone follows you. It is erased when the trip ends, or within two days if your phone stops sending.',
              ],
              [
                'Engine faults',
                'Fault codes and the readings saved with them: until you delete your account.',
              ],
              [
                'Account',
                'Email, name, vehicle type, subscription status, signed-in phones, family access and your consent history: until you delete your account. We never see your payment details.',
              ],
              [
                'Access log',
                'The IP address, time and type of each request, not linked to your account: six months, as the Marco Civil da Internet requires, also after you delete your account.',
              ],
            ],
          },
          'An expired item can’t be opened any more, and is erased within a day. A route’s first minute is erased with the last of that trip, because links need it to hide where you started.',
        ],
      },
      {
        heading: 'Why we keep it',
        blocks: [
          'Recordings, engine faults and live position are uploaded with your consent, only to back them up and show them to you and to the people you choose. Account data is needed to provide the service, and the access log to meet a legal obligation.',
          'You give your consent when you first sign in, and can withdraw it in Settings › Privacy. The app then keeps recording but uploads nothing, so the evidence of a crash exists only on your phone. What is already in the cloud stays until it expires or you delete it.',
        ],
      },
      {
        heading: 'Who else can see it',
        blocks: [
          {
            rows: [
              [
                'Family you invite',
                'Your name, your position during a trip and road photos taken since they joined. Never videos. You can remove them at any time.',
              ],
              [
                'Anyone with your link',
                `The route of the period you chose, for up to ${linkDays} days or until you cancel the link. Never videos, photos or your email.`,
              ],
              [
                'Map provider',
                `Maps load from ${tileHost}, which sees your IP address and the area on screen, with or without an account.`,
              ],
              [
                'Apple or Google',
                'They handle subscriptions, and receive a random identifier of your account with a purchase.',
              ],
              [
                'Hosting and email providers',
                'They store the data and deliver sign-in codes on our behalf. Ask us for their names and countries.',
              ],
              ['Authorities', 'Only when the law or a court order requires it.'],
            ],
          },
        ],
      },
      {
        heading: 'Your rights',
        blocks: [
          'Settings › Privacy lets you do the following, free of charge:',
          {
            items: [
              'See what is stored and who has access.',
              'Download your data as JSON, GPX, photos and videos.',
              'Correct your name and email.',
              'Withdraw your consent, and sign out other phones.',
              'Delete your account with all its cloud data. You can also do that on this site.',
            ],
          },
          'For any other request, write to us: we answer within 15 days. That includes people who appear in someone else’s recording. You can also complain to Brazil’s data protection authority, the ANPD.',
        ],
      },
      {
        heading: 'Security and changes',
        blocks: [
          'Data is encrypted on its way to our server, and every request for it is checked against your account. These pages set no cookies. If an incident puts you at risk, we tell you and the ANPD.',
          'When this policy changes, so does its date. We ask for your consent again before we use your recordings for anything new.',
        ],
      },
    ],
  };
}
