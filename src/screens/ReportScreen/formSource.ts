import type {Facility, LatLon} from '@evenway/contract';
import {match} from 'ts-pattern';
import {v4 as createUuid} from 'uuid';

import {findFacilityReport, type UserReport} from '@/models/report';
import type {ReportDraft, ReportFormValues} from '@/models/reportDraft';
import type {StackParams} from '@/navigation/params';

type ReportParams = StackParams['Report'];
type ReportIdentity = Pick<
  UserReport,
  'id' | 'facilityId' | 'facilitySnapshot' | 'createdAt'
>;

/** What the form was opened with. It does not change while the form is open. */
export interface FormSource {
  kind: ReportParams['kind'];
  identity: ReportIdentity;
  /** The values before any unsaved change. */
  baseValues: ReportFormValues;
  draftValues: ReportFormValues | undefined;
  /** On a blank form, the newest draft of a facility that is not on the map yet. */
  suggestedDraftId: string | undefined;
}

interface UserData {
  reports: readonly UserReport[];
  drafts: readonly ReportDraft[];
  userPosition: LatLon | null;
}

function getBlankValues(position: LatLon | null): ReportFormValues {
  return {
    category: null,
    name: '',
    status: 'unknown',
    position,
    slopePercent: '',
    doorWidthCm: '',
    floor: '',
    hours: '',
    photoUris: [],
    note: '',
  };
}

function toFormValues(item: UserReport | Facility): ReportFormValues {
  const {category, name, status, lat, lon, attributes} = item;
  const isReport = 'note' in item;
  return {
    category,
    name,
    status,
    position: {lat, lon},
    slopePercent: attributes.slopePercent?.toString() ?? '',
    doorWidthCm: attributes.doorWidthCm?.toString() ?? '',
    floor: attributes.floor ?? '',
    hours: attributes.hours ?? '',
    photoUris: isReport ? item.photoUris : [],
    note: isReport ? item.note : '',
  };
}

function findRecord<Item extends ReportIdentity>(
  records: readonly Item[],
  params: ReportParams,
): Item | undefined {
  return match(params)
    .with({kind: 'new'}, () => undefined)
    .with({kind: 'problem'}, ({facility}) =>
      findFacilityReport(records, facility.id),
    )
    .with({kind: 'edit'}, ({reportId}) =>
      records.find(({id}) => id === reportId),
    )
    .exhaustive();
}

function findNewFacilityDraft(
  drafts: readonly ReportDraft[],
  reports: readonly UserReport[],
): ReportDraft | undefined {
  return drafts.find(
    draft =>
      draft.facilityId === null && !reports.some(({id}) => id === draft.id),
  );
}

function createIdentity(params: ReportParams): ReportIdentity {
  const facility = params.kind === 'problem' ? params.facility : null;
  return {
    id: createUuid(),
    facilityId: facility?.id ?? null,
    facilitySnapshot: facility,
    createdAt: new Date().toISOString(),
  };
}

/** A problem with a facility continues its existing report or draft, if any. */
export function getFormSource(
  params: ReportParams,
  {reports, drafts, userPosition}: UserData,
): FormSource {
  const report = findRecord(reports, params);
  const draft = findRecord(drafts, params);
  const {id, facilityId, facilitySnapshot, createdAt} =
    report ?? draft ?? createIdentity(params);
  const baseItem = report ?? facilitySnapshot;
  const position =
    params.kind === 'new' ? (params.position ?? userPosition) : null;
  const unsavedKind = facilityId === null ? 'new' : 'problem';

  return {
    kind: report ? 'edit' : unsavedKind,
    identity: {id, facilityId, facilitySnapshot, createdAt},
    baseValues: baseItem ? toFormValues(baseItem) : getBlankValues(position),
    draftValues: draft?.values,
    suggestedDraftId:
      params.kind === 'new'
        ? findNewFacilityDraft(drafts, reports)?.id
        : undefined,
  };
}
