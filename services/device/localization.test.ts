import { localization } from './localization';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'id-ID', languageCode: 'in' },
    { languageTag: 'vi', languageCode: 'vi' },
  ],
}));

it('lists Indonesian as "id" when Android reports its legacy code', () => {
  expect(localization.getLanguageCodes()).toEqual(['id', 'vi']);
});
