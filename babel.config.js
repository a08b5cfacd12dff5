const {devDependencies} = require('./package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, Babel copies its newer helpers into every module.
      {enableBabelRuntime: devDependencies['@babel/runtime']},
    ],
  ],
};
