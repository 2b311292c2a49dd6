import type {
  OceanView,
  OpenAnswer,
  OwnBottles,
  PickupAnswer,
  ThrownBottle,
  ThrowRequest,
} from '@bottle/protocol/ocean';
import type { Http } from './http';

export const getOcean = (http: Http): Promise<OceanView> => http.get('/ocean');

export const getOwnBottles = (http: Http): Promise<OwnBottles> => http.get('/bottles/mine');

export const postBottle = (http: Http, bottle: ThrowRequest): Promise<ThrownBottle> =>
  http.post('/bottles', bottle);

export const deleteBottle = (http: Http, id: string): Promise<void> =>
  http.delete(`/bottles/${id}`);

export const postPickup = (http: Http): Promise<PickupAnswer> => http.post('/bottles/pickup');

export const postReturn = (http: Http, id: string, unreadable = false): Promise<void> =>
  http.post(`/bottles/${id}/return`, unreadable ? { unreadable } : undefined);

export const postOpen = (http: Http, id: string): Promise<OpenAnswer> =>
  http.post(`/bottles/${id}/open`);

export const postOwnBottlesRead = (http: Http): Promise<void> => http.post('/bottles/mine/read');

export const putWatch = (http: Http): Promise<void> => http.put('/me/watch');

export const deleteWatch = (http: Http): Promise<void> => http.delete('/me/watch');
