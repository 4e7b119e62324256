/* global jest */
// Stands in for the phone's scheduler. Tests see what it was asked to run in `registered`.
const registered = new Map();

module.exports = {
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registered,
  registerTaskAsync: async (name, options) => void registered.set(name, options),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};
