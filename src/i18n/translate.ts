import type {FlatNamespace, TFunction} from 'i18next';

/** The `t` of any namespace, for a function that passes `ns` in each call. */
export type Translate = TFunction<FlatNamespace>;
