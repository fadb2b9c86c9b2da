export class RoutingError extends Error {
  constructor(
    readonly code:
      'origin_too_far' | 'destination_too_far' | 'no_route' | 'overloaded',
  ) {
    super(`Routing failed: ${code}`);
  }
}
