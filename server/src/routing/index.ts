export {createGraphBuilder} from './graphBuilder';
export {createRouter, type Router} from './router';
export {RoutingError} from './RoutingError';
export {serializeRoutes} from './serializing/serializeRoutes';
export {type Graph, GraphFormatError, loadGraph} from './storedGraph';
