export {createGraphBuilder} from './graphBuilder';
export {createRouter, type Router} from './router';
export {RoutingError} from './RoutingError';
export {type Graph, loadGraph} from './storedGraph';
