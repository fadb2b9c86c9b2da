import {createSpeechQueue} from '../speechQueue';

function createHarness() {
  const spokenTexts = [];
  let finishUtterance;
  const queue = createSpeechQueue(text => {
    finishUtterance?.();
    spokenTexts.push(text);
    return new Promise(resolve => {
      finishUtterance = resolve;
    });
  });

  return {
    queue,
    spokenTexts,
    enqueue: (priority, text = priority) =>
      queue.enqueue({priority, getText: () => text}),
    async finishAll() {
      for (let index = 0; index < spokenTexts.length; index++) {
        finishUtterance();
        await Promise.resolve();
      }
    },
  };
}

test('speaks waiting utterances by priority', async () => {
  const {enqueue, finishAll, spokenTexts} = createHarness();

  ['turn', 'progress', 'notice', 'request', 'hazard'].forEach(priority =>
    enqueue(priority),
  );
  await finishAll();

  expect(spokenTexts).toEqual([
    'turn',
    'hazard',
    'request',
    'notice',
    'progress',
  ]);
});

test.each(['turn', 'hazard', 'request', 'notice', 'progress'])(
  'a %s does not interrupt a turn',
  priority => {
    const {enqueue, spokenTexts} = createHarness();
    enqueue('turn', 'Turn left');

    enqueue(priority);

    expect(spokenTexts).toEqual(['Turn left']);
  },
);

test.each(['request', 'notice', 'progress'])(
  'a turn interrupts a %s',
  priority => {
    const {enqueue, spokenTexts} = createHarness();
    enqueue(priority);

    enqueue('turn');

    expect(spokenTexts).toEqual([priority, 'turn']);
  },
);

test('an interrupted notice is spoken again', async () => {
  const {enqueue, finishAll, spokenTexts} = createHarness();
  enqueue('notice');

  enqueue('turn');
  await finishAll();

  expect(spokenTexts).toEqual(['notice', 'turn', 'notice']);
});

test('an interrupted progress prompt is dropped', async () => {
  const {enqueue, finishAll, spokenTexts} = createHarness();
  enqueue('progress');

  enqueue('turn');
  await finishAll();

  expect(spokenTexts).toEqual(['progress', 'turn']);
});

test('a request replaces a waiting one', async () => {
  const {enqueue, finishAll, spokenTexts} = createHarness();
  enqueue('turn');

  enqueue('request', 'first');
  enqueue('request', 'second');
  await finishAll();

  expect(spokenTexts).toEqual(['turn', 'second']);
});

test('skips an utterance that is out of date', async () => {
  const {enqueue, finishAll, spokenTexts} = createHarness();
  enqueue('turn');

  enqueue('turn', null);
  enqueue('notice');
  await finishAll();

  expect(spokenTexts).toEqual(['turn', 'notice']);
});

test('speaks nothing that was waiting when it was cleared', async () => {
  const {queue, enqueue, finishAll, spokenTexts} = createHarness();
  enqueue('turn');
  enqueue('notice');

  queue.clear();
  await finishAll();

  expect(spokenTexts).toEqual(['turn']);
});
