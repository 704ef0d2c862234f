// Without this global, MathJax reads its version with eval("require"), which fails in a bundle.
Object.assign(globalThis, { PACKAGE_VERSION: "3.2.2" });
