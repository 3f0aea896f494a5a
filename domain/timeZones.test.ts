import {
  describeTimeZone,
  formatUtcOffset,
  listSuggestedTimeZones,
  resolveTimeZone,
  searchTimeZones,
} from './timeZones';

it.each([
  ['Asia/Ho_Chi_Minh', 'Ho Chi Minh City, Vietnam'],
  ['Asia/Saigon', 'Ho Chi Minh City, Vietnam'],
  ['Etc/UTC', 'UTC'],
  ['Etc/GMT-7', 'Etc/GMT-7'],
])('describes %s as "%s"', (name, expected) => {
  expect(describeTimeZone(name)).toBe(expected);
});

it.each(['Việt Nam', ' hà nội ', 'can tho', 'Sài Gòn', 'Asia/Ho_Chi_Minh'])(
  'finds the zone of Vietnam for the query "%s"',
  (query) => {
    const actual = searchTimeZones(query).map((zone) => zone.name);

    expect(actual).toEqual(['Asia/Ho_Chi_Minh']);
  },
);

it('suggests the zone of a legacy alias first', () => {
  const [actual] = listSuggestedTimeZones('Asia/Calcutta');

  expect(actual?.name).toBe('Asia/Kolkata');
});

it.each([
  ['Kolkata', 'UTC+05:30'],
  ['St_Johns', 'UTC−03:30'],
])('formats the offset of %s as %s', (query, expected) => {
  expect(searchTimeZones(query).map(formatUtcOffset)).toContain(expected);
});

describe('resolveTimeZone', () => {
  afterEach(() => jest.restoreAllMocks());

  it('keeps a name that the phone supports', () => {
    expect(resolveTimeZone('Asia/Saigon')).toBe('Asia/Saigon');
  });

  it('returns an alias of a name that the phone lacks', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('invalid timeZone');
      return new DateTimeFormat(locale, options);
    });

    const actual = resolveTimeZone('Europe/Kyiv');

    expect(actual).toBe('Europe/Kiev');
  });
});
