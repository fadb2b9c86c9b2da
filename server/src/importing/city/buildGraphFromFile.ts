import type {FacilityRecord} from '../../catalogue/records';
import {type BuiltGraph, createGraphBuilder} from '../../routing/graphBuilder';
import {readOsmFile} from '../osm/readOsmFile';
import {createNoStreetsError} from './cityExtent';

export interface GraphSource {
  filePath: string;
  elevationPath?: string;
}

export async function buildGraphFromFile(
  {filePath, elevationPath}: GraphSource,
  facilities: FacilityRecord[] | Promise<FacilityRecord[]>,
): Promise<BuiltGraph> {
  const builder = createGraphBuilder();
  // A variable holding the geometry would keep it in memory for the whole build.
  const graph = await readOsmFile(filePath, [builder]).then(({geometry}) =>
    builder.buildGraph(geometry, {elevationPath, facilities}),
  );
  if (graph.streetCount === 0) {
    throw createNoStreetsError(filePath);
  }
  return graph;
}
