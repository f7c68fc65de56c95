import type {ComponentType} from 'react';

/** One component per route. A screen reads its params with `useRouteParams`. */
export type ScreenMap<ParamList> = Record<keyof ParamList, ComponentType>;
