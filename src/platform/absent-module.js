// Stands in for optional packages that the web bundle leaves out; see metro.config.js.
throw new Error('This package is not part of the web build.');
