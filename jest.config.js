/** Component tests run once for each phone. Vitest runs the `.test.ts` files. */
function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/**/__tests__/*.test.tsx'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['<rootDir>/src/components/reader/__tests__/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
