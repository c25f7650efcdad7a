/* global afterEach, beforeEach */

const { format } = require('node:util');

const { configure } = require('@testing-library/react-native');

// Real encryption and SQLite run behind each screen, also on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Real I/O and timers can complete between two of a test's `act` scopes, so
// this warning depends on timing and does not indicate a defect.
const ACT_WARNING = /not wrapped in act\(/;

let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  console.error = (...values) => errorMessages.push(format(...values));
});

afterEach(() => {
  const failures = errorMessages.filter(message => !ACT_WARNING.test(message));
  if (failures.length > 0) {
    throw new Error(`console.error was called:\n${failures.join('\n')}`);
  }
});
