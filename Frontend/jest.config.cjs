const path = require('node:path');

// Packages that reach a phone as ES modules, on top of those that jest-expo already compiles.
const ES_MODULES = [
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'p-limit',
  'react-redux',
  'yocto-queue',
].join('|');

// Files that jest-expo would compile for each platform, though they are plain CommonJS already.
const COMPILED = [
  '/node_modules/react-native-[^/]+/lib/commonjs/.*\\.js$',
  '/Renderer/implementations/',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const babel = [
    'babel-jest',
    { ...babelOptions, configFile: path.join(__dirname, 'babel.config.cjs') },
  ];

  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
    resolver: '<rootDir>/test/support/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
      ),
      ...COMPILED,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
