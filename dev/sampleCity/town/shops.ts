import {createNameTags, createNode, type Feature, type Tags} from '../features';
import type {Point} from '../plane';

// prettier-ignore
const SHOP_TABLE: [name: string, point: Point, street: string, tags: Tags][] = [
  ['玉兰茶馆 Magnolia Tea House', [176, 90], '茶香街 Tea Street', {amenity: 'cafe', wheelchair: 'yes', 'toilets:wheelchair': 'yes'}],
  ['陈记面馆 Chen’s Noodles', [-50, 100], '集市街 Market Street', {amenity: 'restaurant', wheelchair: 'limited'}],
  ['金饺子 Golden Dumpling', [-28, -120], '海港大道 Harbour Avenue', {amenity: 'restaurant', wheelchair: 'no'}],
  ['渔人食堂 Fisherman’s Kitchen', [-60, -346], '海湾路 Bay Road', {amenity: 'restaurant', wheelchair: 'yes', 'toilets:wheelchair': 'no'}],
  ['望海咖啡 Lookout Café', [-566, -78], '望海坡 Lookout Slope', {amenity: 'cafe', wheelchair: 'yes'}],
  ['早安粥铺 Morning Congee', [70, 262], '车站路 Station Road', {amenity: 'fast_food'}],
  ['丰收超市 Harvest Supermarket', [70, 144], '集市街 Market Street', {shop: 'supermarket', wheelchair: 'yes'}],
  ['纸鹤书店 Paper Crane Books', [204, 62], '书香步行街 Book Walk', {shop: 'books', wheelchair: 'limited'}],
  ['锦绣布庄 Brocade Fabrics', [-92, 20], '丝绸步行街 Silk Walk', {shop: 'fabric'}],
  ['街角便利店 Corner Store', [-182, -236], '灯笼街 Lantern Street', {shop: 'convenience', wheelchair: 'no'}],
  ['安康药房 Wellspring Pharmacy', [-28, 40], '海港大道 Harbour Avenue', {amenity: 'pharmacy', wheelchair: 'yes'}],
  ['花园诊所 Garden Clinic', [-210, -40], '花园路 Garden Road', {amenity: 'clinic', wheelchair: 'yes', 'toilets:wheelchair': 'yes'}],
  ['贝壳牙科 Seashell Dental', [290, 200], '河滨路 River Road', {amenity: 'dentist'}],
  ['青瓷美术馆 Celadon Gallery', [258, 20], '陶器巷 Potters Lane', {tourism: 'gallery'}],
  ['浪花健身房 Spray Fitness', [220, -306], '海湾路 Bay Road', {leisure: 'fitness_centre', wheelchair: 'limited'}],
  ['灯塔酒店 Lighthouse Hotel', [-190, -372], '海湾路 Bay Road', {tourism: 'hotel', wheelchair: 'yes'}],
  ['海滨巴士总站 Seafront Bus Terminus', [40, -342], '海湾路 Bay Road', {amenity: 'bus_station', wheelchair: 'yes'}],
];

export const SHOPS: Feature[] = SHOP_TABLE.map(
  ([name, point, street, tags], index) =>
    createNode(point, {
      ...tags,
      ...createNameTags(name),
      'addr:street': street,
      'addr:housenumber': String(3 * index + 2),
    }),
);
