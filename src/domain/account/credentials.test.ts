import { describe, expect, it } from 'vitest';

import { extractCodeDigits, parseEmail } from './credentials';

describe('parseEmail', () => {
  it.each([' Irmak@Example.com ', 'İRMAK@EXAMPLE.COM'])('normalizes %j', (text) => {
    expect(parseEmail(text)).toEqual({ value: 'irmak@example.com' });
  });

  it.each([
    ['', 'emailEmpty'],
    ['irmak', 'emailInvalid'],
    ['irmak@example', 'emailInvalid'],
    ['ir mak@example.com', 'emailInvalid'],
    [`${'a'.repeat(250)}@example.com`, 'emailTooLong'],
  ])('rejects case %#', (text, error) => {
    expect(parseEmail(text)).toEqual({ error });
  });
});

describe('extractCodeDigits', () => {
  it.each(['123 456', '123-456', 'Code: 123456\n'])('extracts the digits of %j', (text) => {
    expect(extractCodeDigits(text)).toBe('123456');
  });
});
