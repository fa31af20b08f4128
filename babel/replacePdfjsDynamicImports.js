const PDFJS_PATH_PATTERN = /[\\/]node_modules[\\/]pdfjs-dist[\\/]/;

/**
 * Replaces each `import()` inside pdfjs-dist with a rejected promise. Metro leaves those calls in the bundle, where the
 * Hermes compiler rejects them. They load a worker script and image decoders, which text extraction does not use.
 */
module.exports = function replacePdfjsDynamicImports({ template }) {
  const buildRejection = template.expression("Promise.reject(new Error('import() is disabled in pdfjs-dist'))");

  return {
    name: 'replace-pdfjs-dynamic-imports',
    visitor: {
      CallExpression(path, { filename }) {
        if (path.node.callee.type === 'Import' && PDFJS_PATH_PATTERN.test(filename)) {
          path.replaceWith(buildRejection());
        }
      },
    },
  };
};
