// Migrations import .sql files as text. Babel does that for Metro and Jest; this does it for tsx.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
