import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { AppData, Metadata } from '../domain/appData';

export const appDataLoaded = createAction<AppData>('database/appDataLoaded');
export const metadataLoaded = createAction<Metadata>('database/metadataLoaded');

export const hasMetadata = isAnyOf(appDataLoaded, metadataLoaded);
