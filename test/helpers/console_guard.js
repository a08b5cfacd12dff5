import {format} from 'node:util';

/** Fails each test during which console.error or console.warn is called. */
export function failOnConsoleOutput() {
  let messages;
  let spies;

  beforeEach(() => {
    messages = [];
    spies = ['error', 'warn'].map(level =>
      jest.spyOn(console, level).mockImplementation((...values) => {
        messages.push(`console.${level}: ${format(...values)}`);
      }),
    );
  });

  afterEach(() => {
    spies.forEach(spy => spy.mockRestore());
    if (messages.length > 0) {
      throw new Error(messages.join('\n\n'));
    }
  });
}
