module.exports = {
  printWidth: 100,
  proseWrap: 'always',
  singleQuote: true,
};
