const { transformSync } = require('esbuild');

// The compiler that tsx uses for the tools, so that they behave the same under Jest.
module.exports = {
  process(source, path) {
    const { code, map } = transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node24',
      supported: { 'dynamic-import': false },
      define: {
        'import.meta.dirname': '__dirname',
        'import.meta.filename': '__filename',
      },
      sourcefile: path,
      sourcemap: true,
    });
    return { code, map };
  },
};
