import { format } from 'node:util';

const problems = [];

beforeEach(() => {
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...args) => problems.push(format(...args)));
  }
});

afterEach(() => {
  if (problems.length === 0) return;
  throw new Error(`unexpected console warnings or errors:\n${problems.splice(0).join('\n')}`);
});
