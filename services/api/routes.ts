import type { paths } from '@/types/api';
import type { ItemKind } from '@/types/queue';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type Route<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, unknown> ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];
type JsonContent<Body> = { content: { 'application/json': Body } };

type ParametersOf<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, Extract<keyof Parameters, 'path' | 'query'>>
  : never;

type BodyOf<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: undefined };

type ReplyOf<Op> = Op extends {
  responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : void;

/** The `path`, `query` and `body` that openapi.yaml declares for an operation. */
export type RequestOf<M extends Method, Path extends keyof paths> = ParametersOf<
  Operation<M, Path>
> &
  BodyOf<Operation<M, Path>>;

export type Reply<M extends Method, Path extends keyof paths> = ReplyOf<Operation<M, Path>>;

export const ITEM_ROUTES = {
  stocking: '/crabs',
  statusEvent: '/status-events',
  activity: '/activities',
  issue: '/issues',
  treatment: '/treatments',
  issueStateChange: '/issue-state-changes',
  removal: '/crab-removals',
  transfer: '/crab-transfers',
  reading: '/readings',
  readingVoid: '/reading-voids',
} as const satisfies Record<ItemKind, Route<'post'>>;
