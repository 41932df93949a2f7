export default {
  titles: { terms: 'Terms of Use', privacy: 'Privacy Policy' },
  summary: 'In short',
  version: 'Effective {{date}}',
  operator: 'Operator',
  errors: {},
};
