import type { SampleMembers } from '@bottle/protocol/local';
import { getSamples, postSampleMember, postSampleSession } from '../api/samples';
import { createThunk, type AppThunk } from './thunk';

export const loadSamples: AppThunk<SampleMembers> = createThunk('samples/load', (_, { extra }) =>
  getSamples(extra.http),
);

/** Signs in as the sample member with this id, or as a new one. */
export const becomeSample: AppThunk<void, string | null> = createThunk(
  'samples/become',
  async (id, { extra: { http, account } }) => {
    const { token } = await (id ? postSampleSession(http, id) : postSampleMember(http));
    await account.begin(token, { sample: true });
  },
);
