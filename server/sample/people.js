export const SAMPLE_PEOPLE = {
  manager: { email: 'manager@jobsite.example', displayName: 'Project Manager', role: 'manager' },
  field: { email: 'field@jobsite.example', displayName: 'Site Inspector', role: 'field' },
  contractor: { email: 'contractor@jobsite.example', displayName: 'Bluestem Sitework', role: 'contractor' },
  concrete: { email: 'concrete@jobsite.example', displayName: 'Keystone Concrete', role: 'contractor' },
};

export const SAMPLE_SIGN_INS = ['manager', 'field', 'contractor'].map((name) => SAMPLE_PEOPLE[name]);
