import {createTermLookup} from './terms';

const COLUMN_SYNONYMS = {
  id: ['facility id', '编号', '设施编号', '设施id'],
  category: ['type', 'facility type', '类别', '类型', '设施类别', '设施类型'],
  name: ['facility name', '名称', '设施名称'],
  nameZh: ['chinese name', '中文名称', '中文名'],
  nameEn: ['english name', '英文名称', '英文名'],
  lat: ['latitude', '纬度'],
  lon: ['longitude', 'lng', 'long', '经度'],
  address: ['地址'],
  addressZh: ['chinese address', '中文地址'],
  addressEn: ['english address', '英文地址'],
  status: ['状态', '设施状态', '使用状态'],
  slopePercent: ['slope', 'gradient', '坡度'],
  doorWidthCm: ['door width', '门宽', '门宽 cm', '门宽 厘米'],
  floor: ['level', '楼层'],
  hours: ['opening hours', '开放时间', '营业时间'],
  lastVerified: [
    'date',
    'survey date',
    'check date',
    '日期',
    '核实日期',
    '调查日期',
    '最后核实',
  ],
  photos: ['photo', 'image', 'images', '照片', '相片', '图片'],
  note: ['notes', 'comment', 'comments', '备注'],
};

export type Column = keyof typeof COLUMN_SYNONYMS;

export const findColumn = createTermLookup(
  Object.keys(COLUMN_SYNONYMS) as Column[],
  column => COLUMN_SYNONYMS[column],
);
