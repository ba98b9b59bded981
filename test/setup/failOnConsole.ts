import { format } from 'node:util';

// Messages are collected instead of thrown, because React and promise handlers catch exceptions.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) throw new Error(`Unexpected ${consoleMessages.join('\n')}`);
});
