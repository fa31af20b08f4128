// The newest Hermes VM on npm is a generation older than the phone's, and needs more syntax compiled away.
module.exports = {
  ...require('../../babel.config'),
  presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0' }]],
};
