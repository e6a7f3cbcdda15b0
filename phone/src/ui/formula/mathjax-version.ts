import { version } from 'mathjax-full/package.json';

// MathJax expects a bundler to define this. Without it, it looks for its version with Node's require.
Object.assign(globalThis, { PACKAGE_VERSION: version });
