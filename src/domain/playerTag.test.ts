import {extractPastedTag, findTagProblem, normalizeTag} from './playerTag';

describe('normalizeTag', () => {
  it.each([
    '#2LC0JJVCQ',
    '2LC0JJVCQ',
    ' 2lc0jjvcq ',
    '# 2LC 0JJ VCQ\n',
    '\u200B#2LC0JJVCQ\uFEFF',
    '\u202A#2LC0JJVCQ\u202C',
    '##2LC0JJVCQ',
    '\uFF032LC0JJVCQ',
    '#2LCOJJVCQ',
    '#2lcojjvcq',
  ])('reads %j as #2LC0JJVCQ', input => {
    expect(normalizeTag(input)).toBe('#2LC0JJVCQ');
  });

  it('keeps an invalid character', () => {
    expect(normalizeTag('2P-P')).toBe('#2P-P');
  });
});

describe('findTagProblem', () => {
  it.each(['#2PP', '#0289PYLQGRJC'])('accepts %s', tag => {
    expect(findTagProblem(tag)).toBeNull();
  });

  it.each([
    ['#', {kind: 'empty'}],
    ['#2P', {kind: 'tooShort'}],
    ['#0289PYLQGRJCU', {kind: 'tooLong'}],
    ['#ABC', {kind: 'invalidCharacter', character: 'A'}],
    ['#2PP👑', {kind: 'invalidCharacter', character: '👑'}],
  ])('rejects %s', (tag, problem) => {
    expect(findTagProblem(tag)).toEqual(problem);
  });
});

describe('extractPastedTag', () => {
  it.each([
    'https://link.clashroyale.com/?clashroyale://playerInfo?id=2PYLQ',
    'https://royaleapi.com/player/2PYLQ/battles',
    'River Fox #2PYLQ',
    'River Fox (#2pylq)',
  ])('finds the tag in %j', text => {
    expect(extractPastedTag(text)).toBe('#2PYLQ');
  });

  it('keeps a tag that has spaces', () => {
    expect(extractPastedTag(' #2PY LQ ')).toBe('#2PY LQ');
  });
});
