import Rate from 'react-native-rate';

/** The store's own in-app prompt. The system may choose to show nothing, and the app is never left. */
export function showRatingPrompt(): void {
  Rate.rate({ preferInApp: true, openAppStoreIfInAppFails: false });
}
