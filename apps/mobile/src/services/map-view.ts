import type { ComponentType } from 'react';

export type MapViewComponent = ComponentType;
