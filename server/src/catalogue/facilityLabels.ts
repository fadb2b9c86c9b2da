import type {FacilityCategory} from '@evenway/contract';

import type {LocalizedText} from './records';

export const FACILITY_LABELS: Record<FacilityCategory, LocalizedText> = {
  accessible_toilet: {zh: '无障碍卫生间', en: 'Accessible toilet'},
  lift: {zh: '电梯', en: 'Lift'},
  ramp: {zh: '坡道', en: 'Ramp'},
  accessible_entrance: {zh: '无障碍入口', en: 'Accessible entrance'},
  accessible_parking: {zh: '无障碍停车位', en: 'Accessible parking'},
  tactile_paving: {zh: '盲道', en: 'Tactile paving'},
  audible_signal: {zh: '过街提示音', en: 'Audible signal'},
  barrier_free_seat: {zh: '无障碍座椅', en: 'Barrier-free seat'},
};

/** Other words that people use for each category, in simplified script. */
// prettier-ignore
export const FACILITY_SYNONYMS: Record<FacilityCategory, string[]> = {
  accessible_toilet: ['toilet', 'restroom', 'washroom', 'bathroom', 'lavatory', 'loo', 'wc', '厕所', '公厕', '洗手间', '卫生间', '残厕', '厕'],
  lift: ['elevator', '升降机', '直梯', '升降梯'],
  ramp: ['斜坡', '斜道', '斜坡道'],
  accessible_entrance: ['entrance', '入口', '出入口'],
  accessible_parking: ['parking', 'parking space', 'parking bay', 'car park', '停车', '停车位', '停车场', '车位', '泊车', '泊车位'],
  tactile_paving: ['tactile', '导盲砖', '引路径', '触觉引路带'],
  audible_signal: ['audible', 'signal', 'audible crossing', 'traffic light', '音响信号', '有声信号', '过街音响', '信号灯', '红绿灯', '交通灯'],
  barrier_free_seat: ['seat', 'seating', 'bench', '座位', '座椅', '长椅', '轮椅席'],
};
