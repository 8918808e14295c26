module.exports = {
  projects: [
    {
      displayName: 'plain',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,vision}/**/*.test.ts'],
    },
  ],
};
