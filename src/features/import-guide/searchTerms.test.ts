import { searchTerms } from './searchTerms';

it('returns only the section that has the term in its title', () => {
  expect(searchTerms('es', 'cif')).toEqual(['cif']);
});

it('searches the bodies when no title matches', () => {
  expect(searchTerms('es', 'percepcion')).toEqual(['simplifiedRoute', 'fullDeclaration']);
});

it('returns no section for a blank query', () => {
  expect(searchTerms('es', ' ')).toEqual([]);
});

it('keeps a separate index for each language', () => {
  expect(searchTerms('es', 'freight')).not.toContain('freight');
  expect(searchTerms('en', 'freight')).toEqual(['freight']);
});
