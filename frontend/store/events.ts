import { createAction } from '@reduxjs/toolkit';

/** The app came back to the foreground, or the network returned. */
export const appResumed = createAction('app/resumed');
