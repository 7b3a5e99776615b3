/** Each department and its parent, parents first. */
export const DEPARTMENTS = {
  Management: null,
  Product: null,
  Engineering: 'Product',
  Platform: 'Engineering',
  Design: 'Product',
  Commercial: null,
  Sales: 'Commercial',
  Marketing: 'Commercial',
  Support: 'Commercial',
  Operations: null,
  Finance: 'Operations',
  People: 'Operations',
} as const;
export type DepartmentName = keyof typeof DEPARTMENTS;

interface Part {
  surname: string;
  title: string;
  department: DepartmentName | null;
  role: string;
}

function part(
  surname: string,
  title: string,
  department: Part['department'],
  role = 'Member',
): Part {
  return { surname, title, department, role };
}

/** The first twelve have speaking parts, so a company of any size from twelve has the whole story. */
export const CAST = {
  Ada: part('Okafor', 'Managing director', 'Management', 'Administrator'),
  Ben: part('Lindqvist', 'Head of engineering', 'Engineering', 'Team lead'),
  Chloe: part('Martin', 'Office manager', 'People', 'Organizer'),
  Diego: part('Álvarez', 'Communications lead', 'Marketing', 'Editor'),
  Emma: part('Kowalska', 'Product designer', 'Design'),
  Farid: part('Haddad', 'Head of sales', 'Sales', 'Team lead'),
  Grace: part('Mwangi', 'Financial controller', 'Finance', 'Team lead'),
  Hiro: part('Tanaka', 'Senior engineer', 'Engineering'),
  Ines: part('Carvalho', 'Support lead', 'Support'),
  Jonas: part('Müller', 'Reliability engineer', 'Platform'),
  Kavya: part('Rao', 'Product manager', 'Product', 'Team lead'),
  Li: part('Wei', 'Account executive', 'Sales'),
  Mara: part('Popescu', 'Head of people', 'People', 'Administrator'),
  Noah: part('Fischer', 'Mobile engineer', 'Engineering'),
  Olga: part('Petrenko', 'User researcher', 'Design'),
  Pablo: part('Núñez', 'Accountant', 'Finance'),
  Quinn: part('Harper', 'Content strategist', 'Marketing', 'Editor'),
  Rosa: part('Bianchi', 'Support specialist', 'Support'),
  Sami: part('Virtanen', 'Database engineer', 'Platform'),
  Tara: part('O’Neill', 'Account executive', 'Sales'),
  Umar: part('Siddiqui', 'Test engineer', 'Engineering'),
  Vera: part('Horváth', 'Brand designer', 'Design'),
  Will: part('Thompson', 'Sales engineer', 'Sales'),
  Xin: part('Zhao', 'Data analyst', 'Product'),
  Yara: part('Mansour', 'Recruiter', 'People'),
  Zoe: part('Papadopoulou', 'Events manager', 'Marketing', 'Organizer'),
  Anton: part('Dvořák', 'Security engineer', 'Platform'),
  Bea: part('Santos', 'Support specialist', 'Support'),
  Cem: part('Yılmaz', 'Engineer', 'Engineering'),
  Dana: part('Levi', 'Legal counsel', 'Operations'),
  Eli: part('Mensah', 'Partner manager', 'Sales'),
  Freya: part('Sørensen', 'Finance director', 'Management'),
  Gus: part('Moreau', 'Engineer', 'Engineering'),
  Hana: part('Park', 'Growth marketer', 'Marketing'),
  Ivo: part('Marić', 'Payroll specialist', 'Finance'),
  Jade: part('Nguyễn', 'Support specialist', 'Support'),
  Kofi: part('Boateng', 'Commercial director', 'Commercial'),
  Lena: part('de Vries', 'Engineer', 'Engineering'),
  Milo: part('Rossi', 'Facilities coordinator', 'Operations'),
  Nia: part('Campbell', '', null),
};
export type Name = keyof typeof CAST;

/** Works here for a while, and is then removed. */
export const LEAVER = 'Rex';

export function emailOf(name: Name | typeof LEAVER): string {
  return `${name.toLowerCase()}@acme.example`;
}
