import type {PlaceType} from '@evenway/contract';

import type {LocalizedText} from './records';

export interface PlaceKind {
  /** The English label in lower case, without spaces. */
  id: string;
  serviceType: PlaceType;
  label: LocalizedText;
  /** Queries that list the nearest places of this kind. */
  keywords: string[];
  /** OSM tags as `key=value`, or `key=*` for any value. */
  tags: string[];
}

/**
 * Columns: service type, English words, Chinese words, OSM tags. The first word
 * is the label. An element that matches several rows takes the earliest.
 */
// prettier-ignore
const KIND_ROWS: [PlaceType, string, string, string][] = [
  ['transport', 'Bus station', '公交总站,巴士总站,汽车站', 'amenity=bus_station'],
  ['transport', 'Ferry terminal,ferry', '码头,渡轮', 'amenity=ferry_terminal'],
  ['transport', 'Station,train station,railway station,metro station,subway station,light rail', '车站,火车站,地铁站,地铁,轻轨站,轻轨', 'railway=station,halt public_transport=station aerialway=station'],
  ['transport', 'Tram stop,tram', '电车站', 'railway=tram_stop'],
  ['transport', 'Bus stop,bus', '公交站,巴士站,公交车站', 'highway=bus_stop'],
  ['transport', 'Airport', '机场', 'aeroway=aerodrome,terminal,heliport'],
  ['transport', 'Taxi rank,taxi', '出租车站,出租车,的士,的士站', 'amenity=taxi'],
  ['transport', 'Car park,parking', '停车场', 'amenity=parking'],
  ['transport', 'Petrol station,gas station,fuel', '加油站,油站', 'amenity=fuel'],
  ['transport', 'Car hire,car rental', '租车', 'amenity=car_rental'],
  ['medical', 'Hospital', '医院', 'amenity=hospital healthcare=hospital'],
  ['medical', 'Pharmacy,chemist,drugstore', '药店,药房', 'amenity=pharmacy healthcare=pharmacy'],
  ['medical', 'Dentist', '牙科诊所,牙科,牙医', 'amenity=dentist healthcare=dentist'],
  ['medical', 'Clinic,doctor', '诊所,医生', 'amenity=clinic,doctors,nursing_home healthcare=*'],
  ['food', 'Restaurant,food', '餐厅,餐馆,饭馆,美食', 'amenity=restaurant,fast_food,food_court,canteen'],
  ['food', 'Cafe,coffee', '咖啡店,咖啡,咖啡馆', 'amenity=cafe,ice_cream'],
  ['food', 'Bar,pub', '酒吧', 'amenity=bar,pub,biergarten'],
  ['culture', 'Museum', '博物馆', 'tourism=museum amenity=planetarium'],
  ['culture', 'Gallery', '美术馆,画廊', 'tourism=gallery amenity=arts_centre,exhibition_centre'],
  ['culture', 'Library', '图书馆', 'amenity=library'],
  ['culture', 'Theatre,theater', '剧院,剧场', 'amenity=theatre,concert_hall,music_venue'],
  ['culture', 'Cinema', '电影院,影院,戏院', 'amenity=cinema'],
  ['culture', 'Place of worship', '宗教场所', 'amenity=place_of_worship,monastery'],
  ['culture', 'Community centre', '社区中心', 'amenity=community_centre,social_centre'],
  ['shopping', 'Supermarket,grocery', '超市,超级市场', 'shop=supermarket'],
  ['shopping', 'Convenience store', '便利店', 'shop=convenience'],
  ['shopping', 'Shopping centre,mall', '商场,购物中心', 'shop=mall,department_store'],
  ['shopping', 'Bakery', '面包店,饼店', 'shop=bakery,pastry'],
  ['shopping', 'Market', '市场,菜市场,街市', 'amenity=marketplace'],
  ['shopping', 'Shop,store', '商店', 'shop=*'],
  ['other', 'Hotel', '酒店,宾馆,旅馆', 'tourism=hotel,hostel,guest_house,motel,apartment'],
  ['leisure', 'Park', '公园', 'leisure=park,garden,nature_reserve,dog_park,common,recreation_ground'],
  ['leisure', 'Playground', '游乐场', 'leisure=playground'],
  ['leisure', 'Swimming pool', '游泳池,泳池', 'leisure=swimming_pool,water_park'],
  ['leisure', 'Sports venue,gym,sports', '运动场馆,体育馆,健身房', 'leisure=sports_centre,sports_hall,stadium,fitness_centre,fitness_station,pitch,track,ice_rink,golf_course'],
  ['leisure', 'Casino', '娱乐场,赌场', 'amenity=casino'],
  ['leisure', 'Leisure venue', '休闲场所', 'tourism=zoo,aquarium,theme_park,viewpoint,picnic_site,camp_site amenity=nightclub,karaoke_box,internet_cafe,public_bath natural=beach leisure=*'],
  ['other', 'Toilet,toilets,restroom,wc', '公厕,厕所,洗手间,卫生间', 'amenity=toilets'],
  ['other', 'Bank', '银行', 'amenity=bank'],
  ['other', 'Post office', '邮局', 'amenity=post_office'],
  ['other', 'Police,police station', '警察局,派出所,警局', 'amenity=police'],
  ['other', 'School', '学校', 'amenity=school,kindergarten,college,university'],
  ['culture', 'Sight,attraction,monument', '景点,古迹', 'tourism=attraction,artwork historic=*'],
  ['other', 'Service', '服务点', 'amenity=* office=* craft=* club=* tourism=*'],
  ['other', 'Building', '建筑', 'building=*'],
  ['other', 'Area', '区域', 'place=* landuse=* natural=peak,water,bay,wood man_made=bridge,tower,lighthouse,pier'],
];

function expandTags(selectors: string): string[] {
  return selectors.split(' ').flatMap(selector => {
    const [key, values] = selector.split('=');
    return values.split(',').map(value => `${key}=${value}`);
  });
}

export const PLACE_KINDS: PlaceKind[] = KIND_ROWS.map(
  ([serviceType, english, chinese, selectors]) => {
    const label = {zh: chinese.split(',')[0], en: english.split(',')[0]};
    return {
      id: label.en.toLowerCase().replaceAll(' ', ''),
      serviceType,
      label,
      keywords: `${english},${chinese}`.split(','),
      tags: expandTags(selectors),
    };
  },
);
