import {SaxesParser} from 'saxes';

import type {OsmMember} from './elements';
import {NO_TAGS, type OsmSink} from './sink';

type Attributes = Record<string, string>;

/** The children of the node, way or relation being parsed. */
interface Children {
  tags?: Record<string, string>;
  nodeIds: number[];
  members: OsmMember[];
}

function parseNumber(attributes: Attributes, name: string): number {
  const value = Number.parseFloat(attributes[name]);
  if (!Number.isFinite(value)) {
    throw new Error(`attribute "${name}" is missing or not a number`);
  }
  return value;
}

function addChild(name: string, attributes: Attributes, children: Children) {
  const {type, role = ''} = attributes;
  if (name === 'tag') {
    children.tags ??= {};
    children.tags[attributes.k] = attributes.v;
  } else if (name === 'nd') {
    children.nodeIds.push(parseNumber(attributes, 'ref'));
  } else if (type === 'node' || type === 'way' || type === 'relation') {
    children.members.push({type, id: parseNumber(attributes, 'ref'), role});
  }
}

function emitElement(
  name: string,
  attributes: Attributes,
  {tags, nodeIds, members}: Children,
  sink: OsmSink,
): void {
  // JOSM keeps deleted elements in the files that it saves.
  if (attributes.action === 'delete' || attributes.visible === 'false') {
    return;
  }
  sink.handleTimestamp(Date.parse(attributes.timestamp));
  const element = {id: parseNumber(attributes, 'id'), tags: tags ?? NO_TAGS};
  if (name === 'node') {
    const lat = parseNumber(attributes, 'lat');
    const lon = parseNumber(attributes, 'lon');
    sink.handleNode({lat, lon, ...element});
  } else if (name === 'way') {
    sink.handleWay({nodeIds, ...element});
  } else {
    sink.handleRelation({members, ...element});
  }
}

export async function parseXml(
  chunks: AsyncIterable<Buffer>,
  sink: OsmSink,
): Promise<void> {
  const parser = new SaxesParser();
  let children: Children = {nodeIds: [], members: []};
  parser.on('closetag', ({name, attributes}) => {
    if (name === 'node' || name === 'way' || name === 'relation') {
      emitElement(name, attributes, children, sink);
      children = {nodeIds: [], members: []};
    } else if (name === 'bounds') {
      sink.handleBounds({
        west: parseNumber(attributes, 'minlon'),
        south: parseNumber(attributes, 'minlat'),
        east: parseNumber(attributes, 'maxlon'),
        north: parseNumber(attributes, 'maxlat'),
      });
    } else {
      addChild(name, attributes, children);
    }
  });

  const decoder = new TextDecoder('utf-8', {fatal: true});
  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, {stream: true}));
  }
  parser.close();
}
