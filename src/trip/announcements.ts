import {match} from 'ts-pattern';

import {
  type Cue,
  getCueDistanceM,
  type GuidanceEvent,
  isCueExpired,
  type MeasuredRoute,
} from '@/guidance';
import {i18n} from '@/i18n';
import {isHazard} from '@/models/routeWarnings';
import type {VibrationPattern} from '@/services/device';
import {getItemAt} from '@/utils/getItemAt';

import type {Announcement} from './announcer';
import {
  describeNextAction,
  describeProgress,
  describeStep,
} from './descriptions';
import {describeWarning} from './phrases';
import type {TripState} from './tripState';

/** The rest are spoken as the user nears them. */
const MAX_PREVIEWED_WARNING_COUNT = 3;

export function createNotice(
  text: string,
  vibration?: VibrationPattern,
): Announcement {
  return {priority: 'notice', getText: () => text, vibration};
}

/** Returns null if the user has passed `cue`, or has a new route. */
function describeCue(route: MeasuredRoute, cue: Cue, state: TripState) {
  if (state.route !== route || isCueExpired(route, state.guidance, cue)) {
    return null;
  }
  return cue.type === 'warning_cue'
    ? describeWarning(
        getItemAt(route.warnings, cue.index),
        getCueDistanceM(route, state.guidance, cue),
      )
    : describeStep(state, cue.index);
}

function createCueAnnouncement(route: MeasuredRoute, cue: Cue): Announcement {
  const getText = (state: TripState) => describeCue(route, cue, state);
  if (cue.type === 'final_cue') {
    const {turnSide} = getItemAt(route.steps, cue.index);
    return {
      priority: 'turn',
      getText,
      vibration: turnSide ?? 'alert',
    };
  }
  if (
    cue.type === 'warning_cue' &&
    isHazard(getItemAt(route.warnings, cue.index))
  ) {
    return {priority: 'hazard', getText, vibration: 'alert'};
  }
  return {priority: 'notice', getText};
}

export function createEventAnnouncement(
  route: MeasuredRoute,
  event: GuidanceEvent,
): Announcement {
  return match<GuidanceEvent, Announcement>(event)
    .with({type: 'progress'}, () => ({
      priority: 'progress',
      getText: describeProgress,
    }))
    .with({type: 'signal_changed'}, ({signal}) =>
      createNotice(
        i18n.t(`guidance.signal.${signal}`),
        signal === 'good' ? undefined : 'alert',
      ),
    )
    .with({type: 'left_route'}, () => ({
      priority: 'hazard',
      getText: () => i18n.t('guidance.offRoute'),
      vibration: 'alert',
    }))
    .with({type: 'rejoined_route'}, () =>
      createNotice(i18n.t('guidance.speech.rejoined')),
    )
    .with({type: 'arrived'}, () => ({
      priority: 'turn',
      getText: describeNextAction,
      vibration: 'arrival',
    }))
    .otherwise(cue => createCueAnnouncement(route, cue));
}

/** Announces the warnings of a route that the user has not seen, hazards first. */
export function createWarningPreview(route: MeasuredRoute): Announcement[] {
  const {warnings} = route;
  if (warnings.length === 0) {
    return [];
  }
  const summary = i18n.t('guidance.newRouteWarnings', {count: warnings.length});
  const previews = [
    ...warnings.filter(isHazard),
    ...warnings.filter(warning => !isHazard(warning)),
  ]
    .slice(0, MAX_PREVIEWED_WARNING_COUNT)
    .map((warning): Announcement => {
      const cue: Cue = {type: 'warning_cue', index: warnings.indexOf(warning)};
      return {
        priority: 'notice',
        getText: state => describeCue(route, cue, state),
      };
    });
  return [createNotice(summary), ...previews];
}
