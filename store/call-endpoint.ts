import type { AppThunk } from './store-types';

interface MutationEndpoint<Argument, Result> {
  initiate(argument: Argument, options: { track: boolean }): AppThunk<{ unwrap(): Promise<Result> }>;
}

/** Calls a mutation without keeping its argument or result in the state. Rejects with an `ApiError`. */
export function callEndpoint<Argument, Result>(
  endpoint: MutationEndpoint<Argument, Result>,
  argument: NoInfer<Argument>,
): AppThunk<Promise<Result>> {
  return (dispatch) => dispatch(endpoint.initiate(argument, { track: false })).unwrap();
}
