import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRecognizedPage } from '../../../test/helpers/recognizedPage';
import { extractCardFields } from './extractCardFields';

const extractFields = (text) => extractCardFields(createRecognizedPage(text.split('\n')));

it('splits a card into its five fields', () => {
  expect(
    extractFields(
      '# Maya Lindqvist\nLettings Manager\n\nOakfield Homes Ltd\nTel +44 20 7946 0958\nmaya@oakfield.example',
    ),
  ).toEqual({
    name: 'Maya Lindqvist',
    title: 'Lettings Manager',
    company: 'Oakfield Homes Ltd',
    phone: '+44 20 7946 0958',
    email: 'maya@oakfield.example',
  });
});

it('leaves every field empty on a blank card', () => {
  expect(Object.values(extractFields('')).join('')).toBe('');
});

it('accepts any text', () => {
  const lines = fc.array(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.emailAddress()));
  fc.assert(
    fc.property(lines, (texts) => void extractFields(texts.join('\n'))),
    { seed: 1 },
  );
});

describe('name', () => {
  it.each([
    [
      'is matched to the e-mail address over a larger logo',
      '# Velvet Otter\n\nTobiah Okonkwo\n\ntokonkwo@mail.example',
      'Tobiah Okonkwo',
    ],
    [
      'is matched to initials',
      'Velvet Otter\n\nTobiah R. Okonkwo\n\ntro@mail.example',
      'Tobiah R. Okonkwo',
    ],
    ['stands above the title', '# Velvet Otter\n\nOdile Marchetti\nOwner', 'Odile Marchetti'],
    [
      'is the largest of otherwise equal lines',
      'Velvet Otter\n\n# Odile Marchetti\n555 0164',
      'Odile Marchetti',
    ],
    [
      'is not a firm named after its holder',
      '# Diallo Law Group\n\nAmara Diallo\n\ndiallo@diallolaw.example',
      'Amara Diallo',
    ],
    ['drops degrees', 'Priya Raman, Ph.D., FRSC\nProfessor', 'Priya Raman'],
    ['keeps a generation suffix', 'Walter Hargrove, Jr., CPA\nPartner', 'Walter Hargrove, Jr.'],
    ['keeps a surname that looks like a degree', 'Mei Ling Ma\nEngineer', 'Mei Ling Ma'],
    ['keeps an honorific', 'Prof. Dr. Katrin Vogelsang', 'Prof. Dr. Katrin Vogelsang'],
    ['may be a trade', 'Tom Baker\nSales Manager\n\ntbaker@mail.example', 'Tom Baker'],
    ['may be a street word', 'Oakfield\n\nSusan Hall\nDirector', 'Susan Hall'],
    ['may be set on two lines', '# ANOUK\n# VERHOEVEN\nCREATIVE DIRECTOR', 'ANOUK VERHOEVEN'],
    ['may share a line with the title', 'Lou Garrick, Master Mechanic', 'Lou Garrick'],
    ['may be Chinese', '青岚科技有限公司\n\n# 王思远\n销售经理', '王思远'],
    ['may be joined to a Chinese title', '青岚科技有限公司\n\n王思远销售经理', '王思远'],
    ['may follow a Japanese title', '株式会社青葉\n\n営業部長 山田 健一', '山田 健一'],
    [
      'follows the e-mail address on a bilingual card',
      '陈雅婷 Tina Chen\n\ntina.chen@haiyue.example',
      'Tina Chen',
    ],
    ['has a dropped space restored', 'JohnMcAllister\nDirector', 'John McAllister'],
    ['has misread digits repaired', 'J0HN WILS0N\nDirector', 'JOHN WILSON'],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).name).toBe(expected);
  });
});

describe('title', () => {
  it.each([
    [
      'continues after "of"',
      '# Ana Ruiz\nVice President of\nBusiness Development',
      'Vice President of Business Development',
    ],
    [
      'continues until its noun',
      '# Ana Ruiz\nSenior Technical\nProgram Manager',
      'Senior Technical Program Manager',
    ],
    [
      'excludes the department',
      '# Ana Ruiz\nAssociate Professor\nDepartment of Physics',
      'Associate Professor',
    ],
    ['excludes the company on its line', '# Ana Ruiz\nDirector, Corvane Ltd', 'Director'],
    ['keeps its area', '# Ana Ruiz\nDirector, Product Marketing', 'Director, Product Marketing'],
    [
      'may be unknown when it is under the name',
      '# Ana Ruiz\nCheesemonger\n\nCorvane Ltd',
      'Cheesemonger',
    ],
    ['is not the company under the name', '# Ana Ruiz\nCorvane Ltd', ''],
    ['is in the script of the name', '# Tina Chen\n产品总监\nProduct Director', 'Product Director'],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).title).toBe(expected);
  });
});

describe('company', () => {
  const person = 'Ana Ruiz\nDirector\n\n';

  it.each([
    ['is matched to the domain', '# Grow Further\n\nFernleaf\n\nana@fernleaf.example', 'Fernleaf'],
    [
      'is matched to a domain of initials',
      '# Trusted Counsel\n\nHarlow Finch Abbott\n\nana@hfa.example',
      'Harlow Finch Abbott',
    ],
    [
      'is the legal name rather than the logo',
      '# quantiva\n\nQuantiva Devices, Inc.\nana@quantiva.example',
      'Quantiva Devices, Inc.',
    ],
    [
      'is the university rather than the department',
      'Department of Engineering\nWestmarch University',
      'Westmarch University',
    ],
    [
      'joins a logo set on two lines',
      '# BLUE HERON\n# BAKERY\nFresh every day',
      'BLUE HERON BAKERY',
    ],
    ['excludes the address on its line', 'Corvane Ltd, 12 Quay Road', 'Corvane Ltd'],
    ['comes from the domain when the logo is unreadable', 'ana@uk.corvane.co.uk', 'Corvane'],
    ['never comes from a mail provider', 'ana@gmail.com', ''],
  ])('%s', (_, text, expected) => {
    expect(extractFields(person + text).company).toBe(expected);
  });
});

describe('phone', () => {
  it.each([
    ['is preferred to a fax above it', 'Fax: 650 555 0199\nTel: 650 555 0142', '650 555 0142'],
    ['is preferred to a fax on its line', 'F 650 555 0199 T 650 555 0142', '650 555 0142'],
    ['may be labelled after the number', '650 555 0199 fax 650 555 0142 office', '650 555 0142'],
    ['may be unlabelled', 'Telefax +49 40 66969 101\n+49 40 66969 100', '+49 40 66969 100'],
    ['may be shared with the fax', 'Tel/Fax (650) 555-0142', '(650) 555-0142'],
    ['may be labelled in Chinese', '传真：010-5555 0122\n手机：138 0013 8000', '138 0013 8000'],
    [
      'is the direct line rather than the switchboard',
      'Main 415.555.0100\nDirect 415.555.0117',
      '415.555.0117',
    ],
    ['is the first of two on a line', 'Tel 020 7946 0958/020 7946 0959', '020 7946 0958'],
    ['keeps its extension', 'Tel 415 555 0100 ext. 21', '415 555 0100 ext. 21'],
    ['has misread digits repaired', 'Tel 65O-555-O142', '650-555-0142'],
    ['is never a fax', 'Fax 650 555 0199', ''],
    ['is never a postal code', 'Westmarch, CA 94399-9510', ''],
    ['is never a licence number', 'Lic. 01928374', ''],
  ])('%s', (_, text, expected) => {
    expect(extractFields(text).phone).toBe(expected);
  });
});

describe('e-mail', () => {
  it.each([
    ['E-mail:ana@corvane.com', 'ana@corvane.com'],
    ['Ana Ruiz\nEana@corvane.com', 'ana@corvane.com'],
    ['Eva Ruiz\nEva@corvane.com', 'Eva@corvane.com'],
    ['ana. ruiz @ corvane. com', 'ana.ruiz@corvane.com'],
    ['ana@corvane,co. uk', 'ana@corvane.co.uk'],
    ['ana@corvanecom', 'ana@corvane.com'],
    ['ana@email.westmarch.edu', 'ana@email.westmarch.edu'],
    ['ana©corvane.com', 'ana@corvane.com'],
    ['Ana Ruiz\nana ruiz@corvane.com', 'ana.ruiz@corvane.com'],
    ['Lola Ruiz\n1o1a@corvane.com', 'lola@corvane.com'],
    ['info@corvane.com\nana@corvane.com', 'ana@corvane.com'],
    ['anaQcorvane.com\nwww.corvane.com', 'ana@corvane.com'],
    ['Lola Ruiz\nlo la@cor vane. studio', 'lola@corvane.studio'],
    ['Follow us @corvane', ''],
  ])('reads %j as %j', (text, expected) => {
    expect(extractFields(text).email).toBe(expected);
  });
});
