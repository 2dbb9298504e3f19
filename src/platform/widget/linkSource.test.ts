import * as Linking from 'expo-linking';

import { linkSource } from './linkSource';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

it('returns the stored URL once', () => {
  Linking.getLinkingURL.mockReturnValue('benchnote://projects');
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));

  const urls = [linkSource.consumePendingUrl(), linkSource.consumePendingUrl()];

  expect(urls).toEqual(['benchnote://projects', null]);
});
