const { transformSync } = require('esbuild');

/** Compiles TypeScript and ES modules for the Node projects, which need nothing that Babel does. */
module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      sourcefile: sourcePath,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node24',
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    });
  },
};
