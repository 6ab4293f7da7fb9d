import { format } from 'node:util';

const IGNORED_MESSAGES = [
  // @gluestack-ui/toast imports it.
  /SafeAreaView has been deprecated/,
  // Screens talk real HTTP, so a response can arrive between two of a test's steps.
  /not wrapped in act/,
];

let messages = [];

function recordMessage(...args) {
  const message = format(...args);
  if (!IGNORED_MESSAGES.some((pattern) => pattern.test(message))) messages.push(message);
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const loggedMessages = messages;
  messages = [];
  expect(loggedMessages).toEqual([]);
});
