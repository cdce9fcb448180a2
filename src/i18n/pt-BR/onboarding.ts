import type {onboarding as en} from '../en/onboarding';
import type {Translation} from '../translation';

export const onboarding: Translation<typeof en> = {
  appName: 'Dashcam GPS',
};
