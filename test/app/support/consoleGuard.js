import { format } from 'node:util';

// Fails the test during which anything is logged. NativeWind logs its upgrade warnings with `log`.
const messages = [];

for (const method of ['log', 'warn', 'error']) {
  jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
}

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
