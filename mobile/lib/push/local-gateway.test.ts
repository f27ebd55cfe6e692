import { LocalPushGateway } from './local-gateway';

const message = (text) => ({ text, subjectType: 'wallet', subjectId: 'me' });

test('the local queue holds messages until someone listens, and delivers each once, in order', () => {
  const gateway = new LocalPushGateway();
  const [first, second] = [jest.fn(), jest.fn()];
  gateway.enqueue(message('early'));
  const stop = gateway.onMessage(first);
  gateway.enqueue(message('live'));
  stop();
  gateway.enqueue(message('between'));
  gateway.onMessage(second);

  expect(first.mock.calls.map(([{ text }]) => text)).toEqual(['early', 'live']);
  expect(second.mock.calls.map(([{ text }]) => text)).toEqual(['between']);
});
