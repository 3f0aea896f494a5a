import { sanitizeFileName } from './sanitizeFileName';

describe('sanitizeFileName', () => {
  it('replaces path separators and URI delimiters', () => {
    expect(sanitizeFileName('../NH3 mg/L #2.csv')).toBe('NH3-mg-L-2.csv');
  });

  it('keeps letters of any script', () => {
    expect(sanitizeFileName('Độ-mặn.csv')).toBe('Độ-mặn.csv');
  });

  it('keeps the extension when it shortens a name', () => {
    expect(sanitizeFileName(`${'a'.repeat(300)}.pdf`)).toBe(`${'a'.repeat(56)}.pdf`);
  });
});
