import fc from 'fast-check';

// A fixed seed makes a failing property test fail the same way everywhere.
fc.configureGlobal({ seed: 20270106 });
