import { normalizeCode } from './inviteLinks';

test.each(['K7M2QX', 'k7m2qx', ' K7M 2QX\n', 'K7M-2QX', '“K7M2QX”.'])(
  '%j is the code K7M2QX',
  (text) => {
    expect(normalizeCode(text)).toBe('K7M2QX');
  },
);
