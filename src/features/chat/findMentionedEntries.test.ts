import { findMentionedEntries } from './findMentionedEntries';
import { buildPerson } from './testing/builders';

const ENTRIES = [
  buildPerson('Sari', 'Istri saya, alergi udang'),
  buildPerson('Rina', 'istri Budi'),
  buildPerson('Budi Santoso', 'teman kantor'),
  buildPerson('Budi Hartono', 'tukang AC'),
  buildPerson('Ibu Ani', 'guru les'),
  buildPerson('Mama', 'ulang tahun 3 Mei'),
  { ...buildPerson('Mobil', 'plat B 1234 XYZ'), kind: 'thing' },
];

test.each([
  ['Beli kado buat sari', ['Sari']],
  ['Buy Sari’s cake', ['Sari']],
  ['Jemput istri', ['Sari']],
  ['Jemput istriku', ['Sari']],
  ['Dinner with my wife', ['Sari']],
  ['Telepon Budi', ['Budi Santoso', 'Budi Hartono']],
  ['Telepon Budi Hartono', ['Budi Hartono']],
  ['Kado buat istri Joko', []],
  ['Bayar Bu Ani', ['Ibu Ani']],
  ['Ketemu Ibu Ani', ['Ibu Ani']],
  ['Telepon ibu', ['Mama']],
  ['Cuci mobilnya', ['Mobil']],
  ['Beli saringan dan udang', []],
])('"%s" mentions %j', (text, expected) => {
  expect(findMentionedEntries(text, ENTRIES).map(({ name }) => name)).toEqual(expected);
});
