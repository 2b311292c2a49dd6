import { expect, test } from 'vitest';
import { checkName } from './names';
import { NOW } from './testing/check';

test('real first names are allowed', () => {
  const names =
    'Léa,Jean-Marie,Fanny,Dick,Gay,Kike,Negar,Nigar,Conchita,Putri,Phuc,Dikshit,Mohammed,Jihad,' +
    'Islam,Christian,Roma,Arab,Anal,Fatma,Bich Ngoc,Thi Du,Yu Hoe,Killian,Ana Maria de la Cruz,' +
    "N'Golo,Saïd,Urs,Con,Gros-Jean,Мария,محمد,李明,Ömer,Jude,Nero,Tu Anh,Ya Ting,Du Ri," +
    'Mitchell,Agnane,Gün,Sarah,Nazim,Salomé,Rosa Lopez';
  expect(names.split(',').filter((name) => checkName(name, NOW).verdict !== 'allow')).toEqual([]);
});

test.each([
  'salope',
  'S4lope',
  'Léa Salope',
  'SalePute',
  'Hurensohn',
  'Troia',
  'Fuck You',
  'Idiot',
  'Hitler',
  'BigDick69',
  'Frocio',
  'I will kill you',
])('%j is no name', (name) => {
  expect(checkName(name, NOW).verdict).toBe('reject');
});
