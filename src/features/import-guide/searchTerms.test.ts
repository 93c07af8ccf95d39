import { createI18n } from '../../i18n/createI18n';
import { searchTerms } from './searchTerms';

const t = createI18n('es').getFixedT('es', 'importGuide');

it('returns only the section that has the term in its title', () => {
  expect(searchTerms(t, 'cif')).toEqual(['cif']);
});

it('searches the bodies when no title matches', () => {
  expect(searchTerms(t, 'percepcion')).toEqual(['simplifiedRoute', 'fullDeclaration']);
});

it('returns no section for a blank query', () => {
  expect(searchTerms(t, ' ')).toEqual([]);
});
