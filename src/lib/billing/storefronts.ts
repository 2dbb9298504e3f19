import type { Storefront } from '../../services/Billing';

export const APP_STORE: Storefront = {
  name: 'the App Store',
  termsTitle: 'Apple’s standard EULA',
  termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  reportsExpiry: true,
  reportsHistory: true,
};

export const GOOGLE_PLAY: Storefront = {
  name: 'Google Play',
  termsTitle: 'Google Play’s terms',
  termsUrl: 'https://play.google.com/about/play-terms/',
  subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  reportsExpiry: false,
  reportsHistory: false,
};
