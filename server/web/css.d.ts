/** esbuild bundles an imported stylesheet into the CSS file of its entry point. */
declare module '*.css';
