import { createXmlThread } from '../../src/sign-in/protocols/xmlThread.js';

test('a flood from one sender is cut off, and does not go before another sender', async () => {
  const thread = createXmlThread();
  const outcomes = [];
  const send = sender =>
    thread
      .run(sender, 'parseMetadata', '<a/>')
      .catch(({ code }) => outcomes.push({ sender, code }));

  await Promise.all([...Array(60).fill('flood'), 'quiet'].map(send));
  await thread.close();

  const read = outcomes.filter(({ code }) => code === 'sign_in_failed');
  expect(outcomes.filter(({ code }) => code === 'rate_limited')).toHaveLength(
    10,
  );
  expect(read).toHaveLength(51);
  expect(read[1].sender).toBe('quiet');
});
