import type {Route} from '@evenway/contract';

import {locationFixAtom} from '@/atoms/location';
import type {AppStore} from '@/atoms/store';
import {storedTripAtom} from '@/atoms/trip';
import {
  applyFix,
  applyTick,
  createGuidanceState,
  getBlockagePoint,
  type GuidanceEvent,
  isBlockageAhead,
  measureRoute,
  resetUpcomingCues,
  selectStep,
  switchRoute,
  type Transition,
} from '@/guidance';
import {i18n} from '@/i18n';
import type {Trip} from '@/models/trip';
import type {LocationFix} from '@/services/location';
import type {Unsubscribe} from '@/services/subscription';

import {
  createEventAnnouncement,
  createNotice,
  createWarningPreview,
} from './announcements';
import {createAnnouncer} from './announcer';
import {
  describeNextAction,
  describeSituation,
  describeWayToRoute,
} from './descriptions';
import {hasPreciseLocation, startLocationSession} from './locationSession';
import {persistTrip} from './persistence';
import {joinSentences} from './phrases';
import {createRerouter} from './rerouter';
import {type TripState, tripStateAtom, updateTripState} from './tripState';

/**
 * Runs one trip outside React, so that it goes on while the screen is locked. It
 * feeds the guidance state machine, acts on its events and writes `tripStateAtom`.
 */
export class TripController {
  private readonly store: AppStore;
  private readonly announcer: ReturnType<typeof createAnnouncer>;
  private readonly rerouter: ReturnType<typeof createRerouter>;
  private stopPersistence?: Unsubscribe;
  private stopLocationSession?: Unsubscribe;

  constructor(store: AppStore) {
    this.store = store;
    this.announcer = createAnnouncer(store);
    this.rerouter = createRerouter(store, {
      onRoute: route => this.replaceRoute(route),
      onFailure: status =>
        this.announcer.announce([
          createNotice(i18n.t(`guidance.reroute.${status}`), 'alert'),
          {priority: 'notice', getText: describeWayToRoute},
        ]),
    });
  }

  start({destination, blockedPoints, isVoiceOn, ...trip}: Trip): void {
    const route = measureRoute(trip.route);
    const isLive = hasPreciseLocation(this.store);
    const position = isLive ? this.store.get(locationFixAtom) : null;
    this.store.set(tripStateAtom, {
      route,
      guidance: {
        ...createGuidanceState(route, Date.now(), trip.alongM),
        position,
      },
      destination,
      blockedPoints,
      isVoiceOn,
      isLive,
      isSpeechAvailable: true,
      rerouteStatus: 'idle',
    });

    this.announcer.checkSpeech();
    this.announceIntroduction();
    this.stopPersistence = persistTrip(this.store);
    this.stopLocationSession = startLocationSession(this.store, {
      onFix: fix => this.handleFix(fix),
      onTick: () => this.handleTick(),
      onLiveChange: value => this.handleLiveChange(value),
    });
    // The app was killed before it had found a way around.
    if (this.isBlocked) {
      this.rerouter.start();
    }
  }

  /** Releases location, speech and the background service. The trip can resume. */
  stop(): void {
    this.stopPersistence?.();
    this.stopLocationSession?.();
    this.stopLocationSession = undefined;
    this.rerouter.cancel();
    this.announcer.stopSpeech();
  }

  /** Stops the trip and discards it. */
  end(): void {
    this.stop();
    this.store.set(storedTripAtom, null);
  }

  toggleVoice(): void {
    if (this.state.isVoiceOn) {
      updateTripState(this.store, {isVoiceOn: false});
      this.announcer.stopSpeech();
    } else {
      const guidance = resetUpcomingCues(this.state.guidance);
      updateTripState(this.store, {isVoiceOn: true, guidance});
      this.announceIntroduction();
    }
  }

  repeatInstruction(): void {
    this.announcer.speak({priority: 'request', getText: describeSituation});
  }

  /** Pages by hand. Paging beyond the last step arrives. */
  moveByStep(offset: 1 | -1): void {
    const {route, guidance} = this.state;
    this.applyTransition(
      selectStep(route, guidance, guidance.stepIndex + offset),
    );
    if (!this.state.guidance.hasArrived) {
      this.announcer.announce([
        {priority: 'request', getText: describeNextAction},
      ]);
    }
  }

  reportBlockage(): void {
    const {route, guidance, blockedPoints} = this.state;
    const point = getBlockagePoint(route, guidance.alongM);
    updateTripState(this.store, {blockedPoints: [point, ...blockedPoints]});
    this.announcer.announce([
      {priority: 'request', getText: () => i18n.t('guidance.reroute.pending')},
    ]);
    this.rerouter.start();
  }

  private get state(): TripState {
    return this.store.get(tripStateAtom);
  }

  private get isBlocked(): boolean {
    const {route, guidance, blockedPoints} = this.state;
    return blockedPoints.some(point =>
      isBlockageAhead(route, guidance.alongM, point),
    );
  }

  private announceIntroduction() {
    this.announcer.announce([
      {priority: 'turn', getText: describeNextAction},
      {priority: 'notice', getText: ({route}) => route.notice},
      {
        priority: 'notice',
        getText: ({isLive}) => (isLive ? null : i18n.t('route.needsLocation')),
      },
    ]);
  }

  private handleFix(fix: LocationFix) {
    const {route, guidance} = this.state;
    this.applyTransition(applyFix(route, guidance, fix, Date.now()));
  }

  private handleTick() {
    const {route, guidance} = this.state;
    this.applyTransition(applyTick(route, guidance, Date.now()));
  }

  private handleLiveChange(isLive: boolean) {
    const guidance = {...this.state.guidance, lastFixAt: Date.now()};
    updateTripState(this.store, {isLive, guidance});
    if (!isLive) {
      this.announcer.announce([
        createNotice(i18n.t('route.needsLocation'), 'alert'),
      ]);
    }
  }

  private applyTransition({state: guidance, events}: Transition) {
    updateTripState(this.store, {guidance});
    const {route, rerouteStatus} = this.state;
    this.announcer.announce(
      events.map(event => createEventAnnouncement(route, event)),
    );
    events.forEach(event => this.handleEvent(event));

    // The user has rejoined the route, or has got past the blockage.
    if (rerouteStatus !== 'idle' && !guidance.isOffRoute && !this.isBlocked) {
      this.rerouter.cancel();
    }
  }

  private async handleEvent({type}: GuidanceEvent) {
    if (type === 'left_route') {
      this.rerouter.start();
    } else if (type === 'arrived') {
      this.rerouter.cancel();
      // A locked phone suspends the app, and its speech, once the session stops.
      await this.announcer.waitUntilIdle();
      this.stopLocationSession?.();
    }
  }

  private replaceRoute(newRoute: Route) {
    const previous = this.state;
    const route = measureRoute(newRoute);
    const guidance = switchRoute(route, previous.guidance, Date.now());
    updateTripState(this.store, {route, guidance});

    const newNotice =
      route.notice === previous.route.notice ? null : route.notice;
    this.announcer.announce([
      {
        priority: 'turn',
        getText: state =>
          joinSentences([
            i18n.t('guidance.speech.newRoute'),
            describeNextAction(state),
          ]),
      },
      {priority: 'notice', getText: () => newNotice},
      ...createWarningPreview(route),
    ]);
  }
}
