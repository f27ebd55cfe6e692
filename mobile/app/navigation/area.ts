import type { PathConfigMap } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Where each of an area's screens is found, under `/app/` and `vouch://`. Params outside the path go in the query. */
export type Paths<Params extends object> = Required<PathConfigMap<Params>>;

/** An area's components. Each sits behind a function, so that its module is evaluated only when it is opened. */
export type Screens<Params> = { [Name in keyof Params]: () => ComponentType<never> };
