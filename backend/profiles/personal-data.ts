import { deleteRowsOf, type PersonalData } from '../context/personal-data';
import { readPhoto } from './photo';
import { readProfile } from './profile';

export const personalData: PersonalData = {
  tables: { profiles: 'erased', photo_reviews: 'erased' },
  async export(scope, { id }) {
    const jpeg = await readPhoto(scope, id);
    const photo = jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
    return { profile: { ...(await readProfile(scope, id)), photo } };
  },
  erase: (tx, memberId) => deleteRowsOf(tx, memberId, 'photo_reviews', 'profiles'),
};
