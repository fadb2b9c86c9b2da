import type {Feature, Tags} from './features';
import {type Point, projectPoint} from './plane';

interface OsmNode {
  id: number;
  point: Point;
  tags: Tags;
}

export interface OsmDocument {
  xml: string;
  getNodeId(point: Point): number;
}

/** The town's tags contain no XML metacharacters, so they need no escaping. */
function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function formatNode({id, point, tags}: OsmNode): string {
  const {lat, lon} = projectPoint(point);
  return `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${formatTags(tags)}</node>`;
}

/** Ids are negative, as for any data that is not from OpenStreetMap's database. */
export function createOsmDocument(features: Feature[]): OsmDocument {
  const nodesByPosition = new Map<string, OsmNode>();

  function getNode(point: Point): OsmNode {
    const key = String(point.map(metres => Math.round(metres * 100)));
    const node = nodesByPosition.get(key) ?? {
      id: -(nodesByPosition.size + 1),
      point,
      tags: {},
    };
    nodesByPosition.set(key, node);
    return node;
  }

  const ways: string[] = [];
  for (const {points, tags} of features) {
    const nodes = points.map(getNode);
    if (nodes.length === 1) {
      Object.assign(nodes[0].tags, tags);
    } else {
      const references = nodes.map(node => `<nd ref="${node.id}"/>`).join('');
      ways.push(
        `<way id="${-(ways.length + 1)}">${references}${formatTags(tags)}</way>`,
      );
    }
  }

  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...[...nodesByPosition.values()].map(formatNode),
    ...ways,
    '</osm>',
  ];
  return {xml: lines.join('\n'), getNodeId: point => getNode(point).id};
}
