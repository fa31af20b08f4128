module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [require.resolve('./babel/replacePdfjsDynamicImports')],
};
