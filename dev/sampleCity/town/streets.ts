import {createNameTags, createWay, type Feature, type Tags} from '../features';
import {parsePoints, smoothLine} from '../plane';

const ROAD = {surface: 'asphalt', sidewalk: 'both'};
const MAIN = {...ROAD, highway: 'secondary', incline: '1%'};
const LOCAL = {...ROAD, highway: 'tertiary', incline: '2%'};
const QUIET = {...ROAD, highway: 'residential'};
const LANE = {highway: 'living_street', surface: 'paving_stones'};
const WALK = {highway: 'pedestrian', surface: 'paving_stones', incline: '0%'};

// prettier-ignore
const STREET_TABLE: [name: string, tags: Tags, points: string][] = [
  ['车站路 Station Road', MAIN, '-1100,250 -700,290 -500,275 -330,250 -160,272 -11,280 0,280 11,280 150,282 205,286 300,295'],
  ['海湾路 Bay Road', MAIN, '-1100,-680 -720,-550 -500,-480 -240,-405 -120,-378 -11,-360 0,-360 11,-360 150,-335 300,-315 440,-320 560,-355 720,-440 1000,-600'],
  ['山麓路 Hill Road', MAIN, '-420,1100 -330,780 -290,620 -300,470 -330,250 -390,90 -370,-80 -310,-240 -240,-405'],
  ['河滨路 River Road', LOCAL, '330,800 335,650 300,505 300,295 330,130 300,-20 330,-160 300,-315'],
  ['集市街 Market Street', LOCAL, '-390,90 -275,95 -175,112 -90,120 -11,120 0,120 11,120 140,128 240,138 330,130 450,118 560,135 720,120 1000,190'],
  ['花园路 Garden Road', LOCAL, '-370,-80 -262,-62 -150,-55 -80,-44 -11,-40 0,-40'],
  ['博物馆路 Museum Road', LOCAL, '0,-40 11,-40 100,-37 165,-30 232,-20 300,-20'],
  ['北园路 North Road', LOCAL, '-680,480 -490,455 -300,470 -90,480 0,482 90,486 300,505'],
  ['东岸路 East Bank Road', LOCAL, '540,330 560,135 535,10 530,-130 560,-355'],
  ['灯笼街 Lantern Street', QUIET, '-310,-240 -238,-232 -165,-215 -85,-203 -11,-200 0,-200 11,-200 150,-185 240,-178 278,-172 330,-160'],
  ['织布巷 Weavers Lane', {...QUIET, oneway: 'yes'}, '-160,272 -175,112 -165,30 -150,-55 -165,-215 -145,-300 -120,-378'],
  ['茶香街 Tea Street', QUIET, '150,282 138,205 140,128 158,50 165,-30 160,-105 150,-185 146,-262 150,-335'],
  ['望海坡 Lookout Slope', {...QUIET, incline: '12%'}, '-370,-80 -460,-72 -560,-90'],
  ['山茶弯道 Camellia Crescent', {...QUIET, incline: '5%'}, '-310,-240 -440,-272 -560,-240 -600,-160 -560,-90'],
  ['盐田街 Saltpan Street', QUIET, '-440,-272 -455,-380 -500,-480'],
  ['海鸥街 Gull Street', QUIET, '-560,-240 -640,-380 -720,-550'],
  ['果园路 Orchard Road', QUIET, '-640,640 -470,610 -290,620 -140,645 10,630 170,625 335,650'],
  ['竹林路 Bamboo Road', QUIET, '-330,780 -160,800 20,775 180,770 330,800'],
  ['桂花街 Osmanthus Street', QUIET, '0,482 10,630 20,775 70,980'],
  ['梅花街 Plum Street', QUIET, '-490,455 -470,610 -500,760'],
  ['白鹭街 Egret Street', QUIET, '540,330 670,285 720,120 690,-40 700,-230 720,-440'],
  ['学堂街 School Street', QUIET, '530,-130 610,-105 690,-40'],
  ['石榴巷 Pomegranate Lane', LANE, '-140,645 -160,800'],
  ['枇杷巷 Loquat Lane', LANE, '170,625 180,770'],
  ['渔网巷 Net Lane', LANE, '-640,-380 -550,-365 -455,-380'],
  ['陶器巷 Potters Lane', LANE, '138,205 200,212 235,185 240,138 246,58 232,-20 226,-100 240,-178'],
  ['船帆巷 Sail Lane', LANE, '146,-262 215,-248 240,-178'],
  ['古井巷 Old Well Lane', {...LANE, surface: 'sett'}, '-275,95 -262,20 -262,-62'],
  ['铜钟巷 Bell Lane', LANE, '-262,20 -215,32 -165,30'],
  ['丝绸步行街 Silk Walk', WALK, '-90,120 -76,40 -80,-44 -92,-125 -85,-203 -90,-270 -145,-300'],
  ['书香步行街 Book Walk', WALK, '158,50 200,48 246,58'],
  ['海滨长廊 The Promenade', WALK, '-500,-480 -420,-484 -200,-419 -11,-382 11,-382 70,-373 200,-352 270,-346 300,-315'],
];

export const STREETS: Feature[] = STREET_TABLE.map(([name, tags, points]) =>
  createWay(smoothLine(parsePoints(points)), {
    ...tags,
    ...createNameTags(name),
  }),
);
