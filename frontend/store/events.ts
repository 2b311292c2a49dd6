import type { ServerEvent } from '@bottle/protocol/socket';
import { createAction, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import type { SocketStatus } from '../chat/socket';

/** Once for each store that has a member, before the first screen: the moment to read storage. */
export const sessionStarted = createAction('app/sessionStarted');

/** The app came back to the foreground, or the network returned. */
export const appResumed = createAction('app/resumed');

export const socketChanged = createAction<SocketStatus>('app/socketChanged');

export const serverEvent = createAction<ServerEvent>('app/serverEvent');

/** A matcher, for reducers and listeners, of the server events with these types. */
export function isServerEvent<Type extends ServerEvent['type']>(
  ...types: Type[]
): (action: UnknownAction) => action is PayloadAction<Extract<ServerEvent, { type: Type }>> {
  return (action): action is PayloadAction<Extract<ServerEvent, { type: Type }>> =>
    serverEvent.match(action) && types.includes(action.payload.type as Type);
}
