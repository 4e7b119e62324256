// Stands in for the phone's task runner. Tests run a task through `tasks`.
const tasks = new Map();

module.exports = { tasks, defineTask: (name, run) => void tasks.set(name, run) };
