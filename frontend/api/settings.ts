import type { Device, Preferences, PreferencesChange } from '@bottle/protocol/preferences';
import type { TrustRecord } from '@bottle/protocol/trust';
import { LICENCES_PATH, type Licences } from '@bottle/protocol/wire';
import type { Http } from './http';

export const EXPORT_FILE = 'bottle-data.json';

export const getPreferences = (http: Http): Promise<Preferences> => http.get('/me/preferences');

export const putPreferences = (http: Http, change: PreferencesChange): Promise<void> =>
  http.put('/me/preferences', change);

export const putDevice = (http: Http, device: Device): Promise<void> =>
  http.put('/me/device', device);

export const deleteDevice = (http: Http): Promise<void> => http.delete('/me/device');

export const getTrust = (http: Http): Promise<TrustRecord> => http.get('/me/trust');

export const getLicences = (http: Http): Promise<Licences> => http.get(LICENCES_PATH);

export const getExport = (http: Http): Promise<object> => http.get('/me/export');

export const deleteMe = (http: Http): Promise<void> => http.delete('/me');
