import { phoneMessageSchema } from '../../../dev/watch/phoneMessageSchema';
import { watchMessageSchema } from '../../../src/watch/protocol';
import controllerCasesJson from '../../../test/fixtures/watchControllerCases.json';
import inboxCasesJson from '../../../test/fixtures/watchInboxCases.json';
import {
  WatchCaseRunner,
  type WatchCaseStep,
} from '../../../test/WatchCaseRunner';

type Cases = { name: string; steps: WatchCaseStep[] }[];
const controllerCases: Cases = controllerCasesJson;
const inboxCases: Cases = inboxCasesJson;

function listExpectedValues(cases: Cases, key: string): unknown[] {
  return cases
    .flatMap(({ steps }) => steps.map(step => step.expected?.[key] ?? []))
    .flat(2);
}

describe('WatchController', () => {
  it.each(controllerCases)('$name', ({ steps }) => {
    const runner = new WatchCaseRunner();
    for (const step of steps) {
      const actual = runner.runStep(step);
      for (const [key, expectedValue] of Object.entries(step.expected ?? {})) {
        expect({ [key]: actual[key] }).toEqual({ [key]: expectedValue });
      }
    }
  });
});

// The Swift and Kotlin tests assert that their cores encode exactly these messages.
describe('the messages that the cases expect', () => {
  it("from a watch pass the phone's schema with every field kept", () => {
    const messages = listExpectedValues(controllerCases, 'sentMessages');

    const parsedMessages = messages.map(message =>
      watchMessageSchema.parse(message),
    );

    expect(parsedMessages).toEqual(messages);
    expect(new Set(parsedMessages.map(({ type }) => type))).toEqual(
      new Set(['sessionStart', 'mark', 'sessionEnd']),
    );
  });

  it("from a phone match the phone's PhoneMessage type", () => {
    const messages = listExpectedValues(inboxCases, 'sent');

    const parsedMessages = messages.map(message =>
      phoneMessageSchema.parse(message),
    );

    expect(parsedMessages).toEqual(messages);
    expect(new Set(parsedMessages.map(({ type }) => type))).toEqual(
      new Set(['ack', 'tags']),
    );
  });
});
