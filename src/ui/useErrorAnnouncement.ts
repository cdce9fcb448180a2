import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Has VoiceOver read each new `errorText`: iOS ignores `role="alert"` and `aria-live`. */
export function useErrorAnnouncement(errorText: string | null | undefined): void {
  useEffect(() => {
    if (errorText && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  }, [errorText]);
}
