// The same tests as jest.config.js, for `npm test`. Those of the whole app come through test/phone/together.ts.
const config = require('./jest.config');

module.exports = {
  ...config,
  projects: config.projects.map(project => ({
    ...project,
    testMatch: [...project.testMatch, '**/test/phone/together.ts'],
    testPathIgnorePatterns: ['/test/phone/[^/]+\\.test\\.tsx$'],
  })),
};
