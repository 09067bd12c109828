const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// The real server answers at any moment, so state updates cannot all happen inside act().
const reportError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) {
    reportError(message, ...details);
  }
};
