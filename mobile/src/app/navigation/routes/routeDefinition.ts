import type { ReactNode } from 'react';
import type { Routes, ScreenProps } from '@core/routes';

export type RouteDefinitions<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: {
    component: (props: ScreenProps<Name>) => ReactNode;
    /** What follows `sivitas://` in the screen's deep link. Other parameters go in the query. */
    path?: string;
    /** Other members see "Access denied". The server enforces the same rule. */
    isAdminOnly?: boolean;
  };
};
