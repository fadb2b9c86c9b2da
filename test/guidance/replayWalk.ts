import {applyFix, applyTick, createGuidanceState} from '@/guidance';
import {createEventAnnouncement} from '@/trip/announcements';
import {createSpeechQueue} from '@/trip/speechQueue';

/** English text-to-speech at its normal rate. */
const SPEECH_MS_PER_CHARACTER = 65;
const TICK_INTERVAL_MS = 1000;

/**
 * Feeds timed `fixes` to guidance on a virtual clock. Returns its events and what
 * the speech queue spoke, each with the fix that was current.
 */
export async function replayWalk(route, fixes) {
  const trip = {
    route,
    guidance: createGuidanceState(route, 0),
    destination: route.target,
    isLive: true,
  };
  const events = [];
  const utterances = [];
  let currentFix = fixes[0];
  let now = 0;
  let playback = null;

  const queue = createSpeechQueue(
    text =>
      new Promise(resolve => {
        playback = {
          endTime: now + text.length * SPEECH_MS_PER_CHARACTER,
          resolve,
        };
      }),
  );

  async function advanceClock(time) {
    while (playback && playback.endTime <= time) {
      now = playback.endTime;
      playback.resolve();
      playback = null;
      await Promise.resolve();
    }
    now = time;
  }

  function enqueueEvent(event) {
    const announcement = createEventAnnouncement(route, event);
    queue.enqueue({
      ...announcement,
      getText() {
        const text = announcement.getText(trip);
        if (text !== null) {
          utterances.push({...event, text, fix: currentFix});
        }
        return text;
      },
    });
  }

  function applyTransition(transition) {
    trip.guidance = transition.state;
    for (const event of transition.events) {
      events.push({...event, fix: currentFix});
      enqueueEvent(event);
    }
  }

  let tickTime = 0;
  for (const fix of fixes) {
    for (; tickTime < fix.time; tickTime += TICK_INTERVAL_MS) {
      await advanceClock(tickTime);
      applyTransition(applyTick(route, trip.guidance, now));
    }
    await advanceClock(fix.time);
    currentFix = fix;
    applyTransition(applyFix(route, trip.guidance, fix, now));
  }
  return {events, utterances};
}

/** Counts the events or utterances of `type` for the step or warning at `index`. */
export function countEntries(entries, type, index?) {
  return entries.filter(entry => entry.type === type && entry.index === index)
    .length;
}
